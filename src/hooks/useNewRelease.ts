// Moves to a new release of the web app between screens, when no typing can be lost.

import { usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { openInNewRelease } from '@/services/shell.service';

export function useNewRelease() {
  const [path, href] = [usePathname(), useUnstableGlobalHref()];
  const arrive = useEffectEvent(() => openInNewRelease(href));
  useEffect(() => arrive(), [path]);
}
