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

/** Runs SQL on the pool (Database) or on one connection (Transaction). */
export class Queryable {
  constructor(private readonly connection: pg.Pool | pg.PoolClient) {}

  async query<Row extends object>(text: string, values?: unknown[]): Promise<Row[]> {
    const result = await this.connection.query<Row>({ text, values, types: typeParsers });
    return result.rows;
  }

  async queryOptional<Row extends object>(
    text: string,
    values?: unknown[],
  ): Promise<Row | undefined> {
    const [row] = await this.query<Row>(text, values);
    return row;
  }

  async queryOne<Row extends object>(text: string, values?: unknown[]): Promise<Row> {
    const [row] = await this.query<Row>(text, values);
    if (!row) {
      throw new Error(`Expected one row, received none: ${text}`);
    }
    return row;
  }
}
