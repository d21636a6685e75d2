import { sql } from 'drizzle-orm';

import type { Transaction } from '../db/database';

type TableReferences = { name: string; parentNames: string[] };

/** Lists the application's tables so that each follows every table that it references. */
export async function listTablesInDependencyOrder(tx: Transaction): Promise<string[]> {
  const { rows: tables } = await tx.execute<TableReferences>(
    sql`select child.relname::text as name,
          array(select parent.relname::text
                from pg_constraint join pg_class parent on parent.oid = confrelid
                where conrelid = child.oid and confrelid <> conrelid) as "parentNames"
        from pg_class child
        where child.relkind = 'r' and child.relnamespace = 'public'::regnamespace
        order by name`,
  );
  const orderedNames = new Set<string>();
  const addTable = ({ name, parentNames }: TableReferences): void => {
    tables.filter((table) => parentNames.includes(table.name)).forEach(addTable);
    orderedNames.add(name);
  };
  tables.forEach(addTable);
  return [...orderedNames];
}
