// Every screen's address, from the files in src/app. A record's id stands as `[id]`.

import { readdirSync } from 'node:fs';

export const routes = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.tsx') && !/_layout|\+/.test(file))
  .map(file => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

/** The kind of record that a route's `[id]` names, such as "threads". */
export const recordKindIn = (route: string) => /([\w-]+)\/\[id\]/.exec(route)?.[1];
