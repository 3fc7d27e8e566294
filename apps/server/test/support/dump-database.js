/** Returns every row of every table as text, with bytea columns decoded, for searching. */
export async function dumpDatabase(database) {
  const tables = await database('pg_tables').whereIn('schemaname', ['public', 'graphile_worker']);
  const lines = [];
  for (const { schemaname, tablename } of tables) {
    const values = (await database(`${schemaname}.${tablename}`)).flatMap(Object.values);
    lines.push(
      ...values.map((value) => (Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value))),
    );
  }
  return lines.join('\n');
}
