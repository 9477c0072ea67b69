// A phone's bundle holds every screen already. Browsers load screens-ahead.web.ts in its place.

export function loadScreensAhead() {}
