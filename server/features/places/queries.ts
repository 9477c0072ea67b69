import { and, eq, sql } from 'drizzle-orm';
import type { SearchQuery } from '@domain/contract/fields';
import { ascending, paged } from '@server/platform/database/paging';
import { arg } from '@server/platform/database/prepared';
import { presented } from '@server/platform/database/presented';
import { holdsEveryWord } from '@server/platform/database/search';
import { found } from '@server/platform/http/refusal';
import type { Scope } from '@server/platform/scope';
import { places } from './tables';

const { id, name, description, lat, lng, category, searchName, searchWords } = places;
const placeFields = { id, name, description, lat, lng, category };
const byName = { name: searchName, id };
const rank = sql`case when ${holdsEveryWord(searchName)} then 0 else 1 end`;

const selectPlace = presented(placeFields, select => select.from(places).where(eq(id, arg('id'))));

const pageOfAll = paged(placeFields, ascending(byName), (select, after) =>
  select.from(places).where(after)
);

const pageOfMatches = paged(placeFields, ascending({ rank, ...byName }), (select, after) =>
  select.from(places).where(and(holdsEveryWord(searchWords), after))
);

export const loadPlace = async (scope: Scope, placeId: string) =>
  found(await selectPlace(scope, { id: placeId }), 'place');

export const listPlaces = (scope: Scope, query: SearchQuery) =>
  (query.q ? pageOfMatches : pageOfAll)(scope, query);
