import { expect } from 'vitest';
import { test } from './college';

test('every search ignores case, accents, apostrophes, punctuation and word order, and has no wildcards', async ({
  college,
  resident,
  admin,
}) => {
  const name = "Zoë O'Neil-Đặng Юлия";
  await college.enrol({ name, role: 'staff', room: 'E1' });
  await admin.call('POST /places', { body: { name, lat: 0, lng: 0, category: 'office' } });
  await admin.call('POST /documents', { body: { section: 'guide', title: name, body: 'Hello' } });
  await resident.call('POST /cases', { body: { subject: name, body: 'Hello', readerIds: null } });
  const params = await admin.call('POST /roll-calls', { body: { message: 'Drill' } });

  for (const path of [
    'directory',
    'users',
    'staff',
    'places',
    'documents',
    'queues/cases',
    'roll-calls/:id/entries',
  ]) {
    const found = async q =>
      (await admin.call(`GET /${path}`, { params, query: { q } })).items.length;
    for (const q of ['zoe', 'O’Neil  ZOË', 'oneil', 'Dang, Zoe', 'юлия'])
      expect(await found(q), `${path} ${q}`).toBe(1);
    for (const q of ['zoe smith', '_', '%', '\\']) expect(await found(q), `${path} ${q}`).toBe(0);
  }
});
