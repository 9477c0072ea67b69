// A member as others see them beside a post, a request or a sign-up.

import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Person } from '@domain/contract/fields';
import { fileUrl } from '@domain/rules/addresses';

type PersonField = 'id' | 'name' | 'photoId';

/** Takes `users` or an alias of it. */
export const personColumns = <Table extends Record<PersonField, AnyPgColumn>>(
  table: Table
): Pick<Table, PersonField> => ({ id: table.id, name: table.name, photoId: table.photoId });

export const presentPerson = (row: {
  id: string;
  name: string;
  photoId: string | null;
}): Person => ({
  id: row.id,
  name: row.name,
  photoUrl: row.photoId && fileUrl(row.photoId),
});
