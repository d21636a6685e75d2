import { type Placeholder, sql } from 'drizzle-orm';

import type { Database } from './database';

type Statement<Row> = { execute(values: Record<string, unknown>): Promise<Row[]> };
type Query<Row> = { prepare(name: string): Statement<Row> };

/**
 * Makes a select by a few keys into one prepared statement for each number of keys. With a single
 * array parameter, PostgreSQL would plan the query again on every execution.
 */
export function prepareKeyedSelect<Row>(
  name: string,
  buildQuery: (db: Database, keys: Placeholder[]) => Query<Row>,
): (db: Database, keys: readonly string[]) => Promise<Row[]> {
  // A statement is bound to Drizzle's session, which is the pool or one of its connections.
  const statementsBySession = new WeakMap<object, Statement<Row>[]>();

  return (db, keys) => {
    const statements = statementsBySession.get(db._.session) ?? [];
    statementsBySession.set(db._.session, statements);
    let statement = statements[keys.length];
    if (!statement) {
      const placeholders = keys.map((_, index) => sql.placeholder(String(index)));
      statement = buildQuery(db, placeholders).prepare(`${name}_${keys.length}`);
      statements[keys.length] = statement;
    }
    return statement.execute(Object.fromEntries(keys.entries()));
  };
}
