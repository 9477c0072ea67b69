// How a route key such as 'GET /threads/:id' becomes an address.

export const apiBase = '/api/v1';

export function splitRouteKey(key: string) {
  const [method = '', path = ''] = key.split(' ');
  return { method: method.toLowerCase() as 'get' | 'post' | 'put' | 'patch' | 'delete', path };
}

export const fillPath = (path: string, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));

/** A file's address takes one of these as its `size`. */
export const fileVariants = ['full', 'thumb'] as const;

export const fileUrl = (fileId: string) => `${apiBase}/files/${fileId}`;
