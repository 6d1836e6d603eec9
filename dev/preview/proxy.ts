import type { ProxyOptions } from 'vite';

/** Serves the API and the inbox from the preview's origin, so the API needs no CORS. */
export function createProxy(
  apiUrl: string,
  inboxUrl: string,
): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: path => path.replace('/api', ''),
    },
    '/mail/': { target: inboxUrl, rewrite: path => path.replace('/mail', '') },
  };
}
