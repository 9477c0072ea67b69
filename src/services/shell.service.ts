// A phone's app is installed whole and updated by its store, so it has no shell to look after.

export function keepShellOffline() {}

export function openInNewRelease(_href: string) {}

export function whenAnotherTabStores(_handler: (key: string) => void) {}
