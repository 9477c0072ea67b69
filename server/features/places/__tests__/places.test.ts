import { expect } from 'vitest';
import { refusal, statusOf, test } from '@server/__tests__/college';
import { addEvent, addPlace, changeEvent, seenBy } from '../../events/__tests__/scene';

test('search ignores case, accents, apostrophes and word order, and puts names first', async ({
  staff,
  resident,
}) => {
  await addPlace(staff, 'Café', { description: 'Under the library', category: 'dining' });
  await addPlace(staff, 'Library');
  await addPlace(staff, "Dean's Office");
  const search = async query =>
    (await resident.call('GET /places', { query })).items.map(place => place.name);

  expect(await search({})).toEqual(['Café', "Dean's Office", 'Library']);
  expect(await search({ q: 'LIB' })).toEqual(['Library', 'Café']);
  expect(await search({ q: 'dining cafe' })).toEqual(['Café']);
  expect(await search({ q: 'office dean’s' })).toEqual(["Dean's Office"]);
  expect(await search({ q: '%' })).toEqual([]);
  const { nextCursor: cursor } = await resident.call('GET /places', {
    query: { q: 'lib', limit: 1 },
  });
  expect(await search({ q: 'lib', cursor })).toEqual(['Café']);
});

test('only staff add and move places, within the globe', async ({ staff, resident }) => {
  expect(await statusOf(addPlace(resident, 'Gym'))).toBe(403);
  expect((await refusal(addPlace(staff, 'Gym', { lat: 144.9 }))).fields).toEqual({
    lat: 'Enter a latitude from -90 to 90',
  });
  const gym = await addPlace(staff, 'Gym', { description: 'Weights' });
  expect(await staff.call('PATCH /places/:id', { params: gym, body: { lat: -37.8 } })).toEqual({
    ...gym,
    lat: -37.8,
  });
});

test('a place stays while a coming event uses it', async ({ staff }) => {
  const gym = await addPlace(staff, 'Gym');
  const event = await addEvent(staff, { placeId: gym.id });
  const remove = () => staff.call('DELETE /places/:id', { params: gym });
  expect((await refusal(remove())).message).toBe(
    'First move or cancel the 1 coming event at this place'
  );
  await changeEvent(staff, event, { status: 'cancelled' });
  await remove();
  expect(await seenBy(staff, event)).toMatchObject({ placeId: null, placeName: null });
  expect(await statusOf(remove())).toBe(404);
});
