// Reads every table of a database, and puts a database back as it was.

/** Each table, with the columns that aren't generated. */
async function tablesOf(db) {
  const { rows } = await db.execute(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and table_name <> 'socket_io_attachments'
    group by 1 order by 1`);
  return rows;
}

export async function everyRow(db) {
  const tables = {};
  for (const { name } of await tablesOf(db)) {
    const { rows } = await db.execute(
      `select to_jsonb(t) as row from ${name} t order by t::text collate "C"`
    );
    tables[name] = rows.map(({ row }) => row);
  }
  return tables;
}

export async function takeSnapshot(db) {
  const tables = await tablesOf(db);
  // As one statement, so that foreign keys are checked only at its end.
  const together = step =>
    `with ${tables.map((table, index) => `step${index} as (${step(table)})`)} select 1 into done;`;
  const contents = tables.map(({ name }) => `select t::text from ${name} t`).join(' union all ');
  await db.execute(`
    create schema snapshot;
    ${tables.map(({ name }) => `create table snapshot.${name} as table ${name};`).join('')}
    create function snapshot.digest() returns numeric language plpgsql as $$ begin
      return (select sum(hashtextextended(t, 0)) from (${contents}) as every_row);
    end $$;
    create procedure snapshot.restore() language plpgsql as $$ declare done int; begin
      set local synchronous_commit = off;
      ${together(({ name }) => `delete from ${name}`)}
      ${together(({ name, columns }) => `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`)}
    end $$`);

  const digest = async () => (await db.execute('select snapshot.digest()')).rows[0].digest;
  const original = await digest();
  return {
    hasChanged: async () => (await digest()) !== original,
    restore: () => db.execute('call snapshot.restore()'),
  };
}
