import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { holdsEveryWord, searchForm } from '../platform/database/search';
import { test } from './college';

test('search ignores case, accents, apostrophes and word order, and has no wildcards', async ({
  college,
}) => {
  const text = searchForm(sql`${"Zoë O'Neil Đặng Юлия 100%"}`);
  const finds = async typed =>
    (await college.db.execute(sql`select ${holdsEveryWord(text, sql`${typed}`)} as found`)).rows[0]
      .found;
  for (const typed of ['', 'zoe', 'O’Neil  ZOË', 'oneil', 'dang', 'юлия', '100%'])
    expect(await finds(typed), typed).toBe(true);
  for (const typed of ['zoe smith', 'z_e', 'z%e', '\\'])
    expect(await finds(typed), typed).toBe(false);
});
