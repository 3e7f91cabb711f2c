import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type Compilable,
  type CompiledQuery,
  type QueryResult,
} from 'kysely';
import type { Queries, Tables } from './tables';

/** Only compiles. SQLite reads PostgreSQL's `$1` placeholders too. */
const compiler = new Kysely<Tables>({
  dialect: {
    createDriver: () => new DummyDriver(),
    createAdapter: () => new PostgresAdapter(),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  },
});

type Value = string | number | null | string[];

/**
 * A query that is built once, for paths where building would cost more than running it. `build`
 * gets stand-ins for the values: it may pass them to the query, but not compute with them. One of
 * the values may be a list, and then the query is built once for each length.
 */
export function prepared<Values extends Record<keyof Values, Value>, Row>(
  build: (db: Queries, values: Values) => Compilable<Row>,
): (db: Queries, values: Values) => Promise<QueryResult<Row>> {
  const built = new Map<number, CompiledQuery<Row>>();
  return (db, values) => {
    const length = Object.values(values).find(Array.isArray)?.length ?? 0;
    const compiled = built.get(length) ?? build(compiler, standInsFor(values)).compile();
    built.set(length, compiled);
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof StandIn ? parameter.readFrom(values) : parameter,
    );
    return db.executeQuery({ ...compiled, parameters });
  };
}

class StandIn {
  constructor(
    private readonly name: string,
    private readonly index?: number,
  ) {}

  readFrom(values: Record<string, Value>): unknown {
    const value = values[this.name];
    return Array.isArray(value) ? value[this.index ?? 0] : value;
  }
}

function standInsFor<Values extends object>(values: Values): Values {
  const standIns = Object.entries(values).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.map((_, index) => new StandIn(name, index)) : new StandIn(name),
  ]);
  return Object.fromEntries(standIns) as Values;
}
