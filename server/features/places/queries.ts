import { and, eq, sql } from 'drizzle-orm';
import type { SearchQuery } from '@domain/contract/fields';
import { bestFirst, pageLimit } from '@server/platform/database/paging';
import { arg, prepared } from '@server/platform/database/prepared';
import { holdsEveryWord } from '@server/platform/database/search';
import { found } from '@server/platform/http/refusal';
import type { Scope } from '@server/platform/scope';
import { places } from './tables';

const { id, name, description, lat, lng, category, searchName, searchWords } = places;
const columns = { id, name, description, lat, lng, category };

const selectPlace = prepared(db =>
  db
    .select(columns)
    .from(places)
    .where(eq(id, arg('id')))
);

const selectMatches = prepared(db => {
  const rank = sql<number>`case when ${holdsEveryWord(searchName)} then 0 else 1 end`;
  return db
    .select({ place: columns, rank: rank.as('rank'), name: searchName })
    .from(places)
    .where(and(holdsEveryWord(searchWords), bestFirst.after(rank, searchName, id)))
    .orderBy(row => [row.rank, searchName, id])
    .limit(pageLimit);
});

export const loadPlace = async ({ db }: Scope, placeId: string) =>
  found(await selectPlace(db, { id: placeId }), 'place');

export async function listPlaces({ db }: Scope, query: SearchQuery) {
  const rows = await selectMatches(db, { q: query.q, ...bestFirst.args(query) });
  return bestFirst.page(
    rows,
    query,
    ({ place, ...key }) => ({ ...key, id: place.id }),
    row => row.place
  );
}
