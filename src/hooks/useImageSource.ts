// An image source for a file's URL from the API, or for an address on the device.

import { useMemo } from 'react';
import { apiUrl } from '@/lib/settings';
import { bearer } from '@/services/http.service';
import { useSession } from '@/store/session.store';

export function useImageSource(url: string, size: 'full' | 'thumb') {
  const token = useSession(state => state.token);
  return useMemo(
    () =>
      url.startsWith('/')
        ? { uri: `${apiUrl}${url}?size=${size}`, headers: { Authorization: bearer(token) } }
        : { uri: url },
    [url, size, token]
  );
}
