// Stands in for expo-sqlite's bindings. The engine is real SQLite (sql.js).
import { readFileSync } from 'node:fs';

const loadEngine = () =>
  require('sql.js')({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });

let engine;
let open;

export const sqlite = {
  /** The database file, as the next open will find it. */
  file: undefined as Uint8Array | undefined,
  /** Every statement run, in order. */
  statements: [] as string[],
  /** Makes each statement that it picks fail before it runs. */
  failIf: undefined as ((source: string) => boolean) | undefined,

  /** The committed bytes. The open connection cannot be used afterwards. */
  takeFile: (): Uint8Array | undefined => open?.export() ?? sqlite.file,
  /** Reads past the app, to check what is really stored. */
  rows: (source: string, params = []) => {
    const [result] = open.exec(source, params);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(
        result.columns.map((name, index) => [name, row[index]])
      )
    );
  },
};

const attempt = (source: string) => {
  sqlite.statements.push(source);
  if (sqlite.failIf?.(source)) throw new Error('disk I/O error');
};

export const openDatabaseAsync = async () => {
  engine ??= await loadEngine();
  const database = new engine.Database(sqlite.file?.slice());
  open = database;

  return {
    execAsync: async (source: string) => {
      attempt(source);
      database.exec(source);
    },
    prepareAsync: async (source: string) => {
      const statement = database.prepare(source);
      const execute = (read) => async (params) => {
        attempt(source);
        statement.bind(params);
        const rows = [];
        while (statement.step()) rows.push(read());
        const lastInsertRowId = database.exec('SELECT last_insert_rowid()')[0]
          .values[0][0];
        return { lastInsertRowId, getAllAsync: async () => rows };
      };
      return {
        executeAsync: execute(() => statement.getAsObject()),
        executeForRawResultAsync: execute(() => statement.get()),
        finalizeAsync: async () => void statement.free(),
      };
    },
    closeAsync: async () => {
      sqlite.file = database.export();
      database.close();
      open = undefined;
    },
  };
};

export const deleteDatabaseAsync = async () => {
  attempt('delete the file');
  sqlite.file = undefined;
};
