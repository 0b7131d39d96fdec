import initSqlJs from "sql.js";

export const sqlJs = initSqlJs();

/** A `DatabaseFile` on real SQLite in memory, with fault injection. */
export class MemoryDatabaseFile {
  engine = null;
  quarantinedFiles = [];
  /** A statement is rejected when this returns true for its SQL. */
  shouldFail = (_sql) => false;

  /** sql.js writes to `initialBytes` in place, so a test can check that they are untouched. */
  constructor(public initialBytes = undefined) {}

  async openConnection() {
    this.engine ??= new (await sqlJs).Database(this.initialBytes);
    const runGuarded = async (sql, execute) => {
      if (sql !== "ROLLBACK" && this.shouldFail(sql)) throw new Error("database or disk is full");
      return execute();
    };
    return {
      executeScript: (sql) => runGuarded(sql, () => this.engine.exec(sql)),
      runStatement: (sql, parameters = []) => runGuarded(sql, () => this.engine.run(sql, parameters)),
      queryRows: (sql, parameters = []) => runGuarded(sql, () => this.selectRows(sql, parameters)),
      close: async () => undefined,
    };
  }

  async quarantineFile() {
    this.quarantinedFiles.push(this.initialBytes);
    this.engine = null;
    this.initialBytes = undefined;
  }

  async deleteQuarantinedFiles() {
    this.quarantinedFiles = [];
  }

  selectRows(sql, parameters = []) {
    const [{ columns, values } = { columns: [], values: [] }] = this.engine.exec(sql, parameters);
    return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  }

  dumpTables() {
    const tables = this.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(tables.map(({ name }) => [name, this.selectRows(`SELECT * FROM ${name}`)]));
  }
}
