import type { RawBuilder } from 'kysely';
import type { Db } from './tables';

/**
 * Builds a query's SQL once, for the calls that every request makes. `build` gets a placeholder
 * for each name, and the function that comes back takes the values.
 */
export function compileOnce<Row, Name extends string>(
  db: Db,
  names: Name[],
  build: (slots: Record<Name, unknown>) => RawBuilder<Row>,
): (on: Db, values: Record<Name, string | number>) => Promise<Row[]> {
  const slots = Object.fromEntries(names.map(name => [name, name]));
  const query = build(slots as Record<Name, unknown>).compile(db);
  return async (on, values) => {
    const parameters = query.parameters.map(name => values[name as Name]);
    const { rows } = await on.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
