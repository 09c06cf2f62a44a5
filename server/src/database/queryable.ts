import pg from 'pg';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

/** Rows hold the API's JSON types: dates and instants as ISO strings, bigints as numbers. */
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, String);
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (value: string) =>
  parseTimestamp(value).toISOString(),
);

/**
 * A statement with a `name` is parsed and planned once per connection. Name only those that most
 * requests run and whose best plan does not depend on their values.
 */
type Statement = string | { name: string; text: string };

/** Runs SQL on the pool (Database) or on one connection (Transaction). */
export class Queryable {
  constructor(private readonly connection: pg.Pool | pg.PoolClient) {}

  async query<Row extends object>(statement: Statement, values?: unknown[]): Promise<Row[]> {
    const config = typeof statement === 'string' ? { text: statement } : statement;
    const result = await this.connection.query<Row>({ ...config, values, types: typeParsers });
    return result.rows;
  }

  async queryOptional<Row extends object>(
    statement: Statement,
    values?: unknown[],
  ): Promise<Row | undefined> {
    const [row] = await this.query<Row>(statement, values);
    return row;
  }

  async queryOne<Row extends object>(statement: Statement, values?: unknown[]): Promise<Row> {
    const [row] = await this.query<Row>(statement, values);
    if (!row) {
      const label = typeof statement === 'string' ? statement : statement.name;
      throw new Error(`Expected one row, received none: ${label}`);
    }
    return row;
  }
}
