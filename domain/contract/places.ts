// The buildings and rooms on the college map.

import { z } from 'zod';
import { limits } from '../rules/limits';
import { id, optionalText, page, searchQuery, text } from './fields';
import type { RouteTable } from './route';

const place = z.object({
  id,
  name: z.string(),
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
  category: z.string(),
});
export type Place = z.infer<typeof place>;

const degrees = (name: string, most: number) => {
  const rule = `Enter a ${name} from -${most} to ${most}`;
  return z.number(rule).min(-most, rule).max(most, rule);
};

const placeInput = z.object({
  name: text(limits.name, 'Give it a name'),
  description: optionalText(limits.note).optional(),
  lat: degrees('latitude', 90),
  lng: degrees('longitude', 180),
  category: text(limits.name, 'Choose a category'),
});
export type PlaceInput = z.infer<typeof placeInput>;

export const placeRoutes = {
  'GET /places': {
    summary: 'Places by name. A search puts matches in the name first.',
    access: 'member',
    query: searchQuery,
    response: page(place),
  },
  'POST /places': {
    summary: 'Adds a place',
    access: 'staff',
    body: placeInput,
    response: place,
    status: 201,
  },
  'GET /places/:id': { summary: 'One place', access: 'member', response: place },
  'PATCH /places/:id': {
    summary: 'Changes or moves a place',
    access: 'staff',
    body: placeInput.partial(),
    response: place,
  },
  'DELETE /places/:id': { summary: 'Removes a place that no coming event uses', access: 'staff' },
} satisfies RouteTable;
