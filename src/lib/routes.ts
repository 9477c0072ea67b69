// A phone's bundle holds every route. Browsers load routes.web.ts in its place.

export { routes } from './all-routes';

export function loadRoutesAhead() {}
