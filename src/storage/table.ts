import type { Sql } from './connection';

type Columns<Row> = {
  [Name in keyof Row]-?: Row[Name] extends boolean ? 'flag' : 'value';
};

export interface Table<Row> {
  /** A subquery that gives every row as JSON, in the order written. */
  allAsJson: string;
  /** Inserts or updates any number of rows in one statement. */
  save: (sql: Sql, rows: readonly Row[]) => Promise<void>;
  remove: (sql: Sql, key: string) => Promise<void>;
}

/** A small table whose columns are the fields of a record. */
export const defineTable = <Row>(
  name: string,
  key: keyof Row & string,
  columns: Columns<Row>
): Table<Row> => {
  const names = Object.keys(columns);
  const fields = Object.entries(columns).map(([column, type]) =>
    type === 'flag'
      ? `'${column}', json(iif(${column}, 'true', 'false'))`
      : `'${column}', ${column}`
  );
  const updates = names
    .filter((column) => column !== key)
    .map((column) => `${column} = excluded.${column}`);
  const upsert = `INSERT INTO ${name} (${names.join()})
    SELECT ${names.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${updates.join()}`;

  return {
    allAsJson: `(SELECT json_group_array(json_object(${fields.join()}) ORDER BY rowid) FROM ${name})`,
    save: async (sql, rows) => {
      await sql.run(upsert, JSON.stringify(rows));
    },
    remove: async (sql, value) => {
      await sql.run(`DELETE FROM ${name} WHERE ${key} = ?`, value);
    },
  };
};
