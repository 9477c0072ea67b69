import { and, eq, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { id as anyId } from '@domain/contract/fields';
import type { PlaceQuery } from '@domain/contract/places';
import { keyset, lowestId, pageLimit } from '@server/platform/database/paging';
import { arg, prepared } from '@server/platform/database/prepared';
import { holdsEveryWord } from '@server/platform/database/search';
import { found } from '@server/platform/http/refusal';
import type { Scope } from '@server/platform/scope';
import { places } from './tables';

const { id, name, description, lat, lng, category, searchName, searchWords } = places;
const columns = { id, name, description, lat, lng, category };

const byMatch = keyset(
  z.object({ weaker: z.boolean(), name: z.string().regex(/^[^\0]*$/), id: anyId }),
  { weaker: false, name: '', id: lowestId }
);

const selectPlace = prepared(db =>
  db
    .select(columns)
    .from(places)
    .where(eq(id, arg('id')))
);

const selectMatches = prepared(db => {
  const weaker = sql<boolean>`(${not(holdsEveryWord(searchName, arg('q')))})`;
  return db
    .select({ place: columns, weaker, searchName })
    .from(places)
    .where(
      and(
        holdsEveryWord(searchWords, arg('q')),
        sql`(${weaker}, ${searchName}, ${id}) > (${arg('weaker')}, ${arg('name')}, ${arg('id')})`
      )
    )
    .orderBy(weaker, searchName, id)
    .limit(pageLimit);
});

export const loadPlace = async ({ db }: Scope, placeId: string) =>
  found(await selectPlace(db, { id: placeId }), 'place');

export async function listPlaces({ db }: Scope, query: PlaceQuery) {
  const rows = await selectMatches(db, { q: query.q, ...byMatch.args(query) });
  return byMatch.page(
    rows,
    query,
    row => ({ weaker: row.weaker, name: row.searchName, id: row.place.id }),
    row => row.place
  );
}
