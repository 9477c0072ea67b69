// A part that a browser downloads on first use. If the download fails, its plainer form stands in
// for the visit: an error would take the screen with it, and any form on it.

import { lazy, type ComponentType } from 'react';

export const lazyOr = <Props>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  Plainer: ComponentType<NoInfer<Props>>
) => lazy(() => Promise.resolve(load()).catch(() => ({ default: Plainer })));
