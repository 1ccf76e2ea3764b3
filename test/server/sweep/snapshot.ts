const contentTables = /^(modules|packs|marking_keys|media|articles|sectors)$/;

/** Remembers all but the published content, so that each request can meet the same state. */
export async function takeSnapshot(server) {
  const tables = (await server.sql("select tablename from pg_tables where schemaname = 'public'"))
    .map(({ tablename }) => tablename)
    .filter(table => !contentTables.test(table));
  const each = (statement, separator = ';') => tables.map(statement).join(separator);
  // Foreign keys are checked when a statement ends, so one statement takes all the tables.
  const together = statement =>
    `with ${each(table => `on_${table} as (${statement(table)})`, ',')} select`;
  const triggered = await server.sql(
    'select distinct tgrelid::regclass as name from pg_trigger where not tgisinternal',
  );
  const triggers = verb => triggered.map(({ name }) => `alter table ${name} ${verb} trigger user`);
  const restoring = [
    'set local synchronous_commit = off',
    ...triggers('disable'),
    together(table => `delete from ${table}`),
    together(table => `insert into ${table} overriding system value table saved.${table}`),
    ...triggers('enable'),
  ].join(';');

  /** Each row as text: its table, then its JSON. */
  async function rows() {
    const text = each(
      table => `select '${table} ' || to_json(t) as row from ${table} t`,
      ' union all ',
    );
    const result = await server.database.pool.query({ name: 'all_rows', text });
    return result.rows.map(({ row }) => row).sort();
  }

  await server.sql(
    `create schema saved; ${each(table => `create table saved.${table} as table ${table}`)}`,
  );
  const saved = (await rows()).join();
  return {
    rows,
    async restore() {
      if ((await rows()).join() !== saved) await server.sql(restoring);
    },
  };
}
