import {randomBytes} from 'node:crypto';

/** Copies every table of `server`. The returned function replaces their rows with those copies. */
export async function backUpDatabase(server) {
  const schema = `backup_${randomBytes(6).toString('hex')}`;
  // Creation order puts each table after those that it references.
  const tables = await server.queryRows(
    `SELECT relname AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace ORDER BY oid`,
  );
  const joinStatements = buildStatement => tables.map(({name}) => buildStatement(name)).join(';');

  await server.queryRows(
    `CREATE SCHEMA ${schema};
     ${joinStatements(name => `CREATE TABLE ${schema}.${name} AS TABLE ${name}`)}`,
  );
  return async function restoreDatabase() {
    await server.queryRows(
      `${joinStatements(name => `DELETE FROM ${name}`)};
       ${joinStatements(name => `INSERT INTO ${name} OVERRIDING SYSTEM VALUE TABLE ${schema}.${name}`)}`,
    );
  };
}
