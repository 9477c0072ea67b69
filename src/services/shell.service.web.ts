// The service worker that keeps the web app on the device, new releases, and the app's other tabs.

const CHECK_EVERY_MS = 15 * 60 * 1000;

let superseded = false;

export function keepShellOffline() {
  // Absent in some private windows.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers) return;
  let hadRelease = workers.controller !== null;
  // A page can open without its worker: after a forced reload, or as the first one starts.
  void workers
    .getRegistration()
    .then(found => (hadRelease ||= found?.active?.state === 'activated'));
  workers.addEventListener('controllerchange', () => {
    superseded = hadRelease;
    hadRelease = true;
  });

  // It fails offline, and the next check tries again.
  const check = () =>
    void workers
      .register('/service-worker.js')
      .then(registration => registration.update())
      .catch(() => {});
  check();
  setInterval(check, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', () => document.hidden || check());
}

/** Does nothing until a new release has arrived. */
export function openInNewRelease(href: string) {
  if (superseded) location.assign(href);
}

export function whenAnotherTabStores(handler: (key: string) => void) {
  addEventListener('storage', ({ key }) => key && handler(key));
}
