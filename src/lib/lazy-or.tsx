// A part that a browser downloads on first use. If the download fails, its plainer form stands in
// for the visit: an error would take the screen with it, and any form on it.

import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

/** It doesn't use React's `lazy`, which holds a part back for 300 ms however soon it loads. */
export function lazyOr<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  Plainer: ComponentType<NoInfer<Props>>
) {
  const useLoaded = create<{ Part?: ComponentType<Props> }>(() => ({}));
  async function loadPart() {
    try {
      useLoaded.setState({ Part: (await load()).default });
    } catch {
      useLoaded.setState({ Part: Plainer });
    }
  }

  return function LazyPart(props: Props & { meanwhile?: ReactNode }) {
    const { Part } = useLoaded();
    useEffect(() => {
      if (!Part) void loadPart();
    }, [Part]);
    return Part ? <Part {...props} /> : props.meanwhile;
  };
}
