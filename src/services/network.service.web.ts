// Whether the browser has a network.

export function watchNetwork(report: (connected: boolean) => void) {
  const watching = new AbortController();
  const tell = () => report(navigator.onLine);
  addEventListener('online', tell, { signal: watching.signal });
  addEventListener('offline', tell, { signal: watching.signal });
  tell();
  return () => watching.abort();
}
