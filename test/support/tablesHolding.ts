import type { TestServer } from './server';

/** The tables, in any schema, where some row holds one of these texts. */
export async function tablesHolding(server: TestServer, texts: string[]) {
  const tables = await server.sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const holding = [];
  for (const { name } of tables) {
    const rows = await server.sql(`select from ${name} as row where row::text ilike any($1)`, [
      patterns,
    ]);
    if (rows.length > 0) holding.push(name.replace('public.', ''));
  }
  return holding;
}
