/** Names of the tables in which any row, rendered as text, contains `text`. */
export async function listTablesContaining(server, text) {
  const tables = await server.queryRows(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const names = [];
  for (const {name} of tables) {
    const sql = `SELECT FROM "${name}" AS stored WHERE strpos(stored::text, $1) > 0 LIMIT 1`;
    if ((await server.queryRows(sql, [text])).length > 0) names.push(name);
  }
  return names.sort();
}
