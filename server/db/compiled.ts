import type { CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './tables';

/**
 * Builds a query's SQL once, for the calls that every request makes. `build` gets a placeholder
 * for each name, and the function that comes back puts the values in their places.
 */
export function compileOnce<Row, Name extends string>(
  db: Db,
  names: Name[],
  build: (slots: Record<Name, unknown>) => RawBuilder<Row>,
): (values: Record<Name, string | number>) => CompiledQuery<Row> {
  const slots = Object.fromEntries(names.map(name => [name, name]));
  const query = build(slots as Record<Name, unknown>).compile(db);
  return values => ({
    ...query,
    parameters: query.parameters.map(name => values[name as Name]),
  });
}
