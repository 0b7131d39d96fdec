import type { SqlExecutor, SqlValue } from "./database";
import { NEW_ID_SQL } from "./generateId";

const INSERT_BATCH_SIZE = 500;
const SELECT_BATCH_SIZE = 5000;

interface TableDefinition<Row> {
  name: string;
  /** Every column, in order, with how its value is stored. The first is the key. */
  columns: { [Column in keyof Row]-?: NonNullable<Row[Column]> extends boolean ? "boolean" : "scalar" };
}

type StoredRow = Record<string, SqlValue>;
type BatchListener = (rowCount: number) => void;

/** Reads and writes one table. Identifiers come from its definition, and every value is a bound parameter. */
export class Repository<Row extends object> {
  private readonly table: string;
  private readonly columns: string[];
  private readonly booleanColumns: string[];
  private readonly columnList: string;
  private readonly placeholders: string;

  constructor({ name, columns }: TableDefinition<Row>) {
    this.table = name;
    this.columns = Object.keys(columns);
    this.booleanColumns = this.columns.filter((column) => Reflect.get(columns, column) === "boolean");
    this.columnList = this.columns.map((column) => `"${column}"`).join();
    this.placeholders = `(${this.columns.map(() => "?").join()})`;
  }

  /** `clause` is the SQL that follows the table name. */
  async selectRows(executor: SqlExecutor, clause = "ORDER BY rowid", parameters: SqlValue[] = []): Promise<Row[]> {
    const rows = await executor.queryRows<StoredRow>(
      `SELECT ${this.columnList} FROM ${this.table} ${clause}`,
      parameters
    );
    return rows.map((row) => this.decodeRow(row));
  }

  async selectRow(executor: SqlExecutor, key: SqlValue): Promise<Row | null> {
    return (await this.selectRows(executor, `WHERE "${this.columns[0]}" = ?`, [key])).at(0) ?? null;
  }

  async selectInBatches(transaction: SqlExecutor, onBatch: BatchListener): Promise<Row[]> {
    const rows: Row[] = [];
    let batch: Row[];
    do {
      batch = await this.selectRows(transaction, "ORDER BY rowid LIMIT ? OFFSET ?", [SELECT_BATCH_SIZE, rows.length]);
      rows.push(...batch);
      onBatch(batch.length);
    } while (batch.length === SELECT_BATCH_SIZE);
    return rows;
  }

  async countRows(executor: SqlExecutor): Promise<number> {
    return (await executor.queryRows<{ count: number }>(`SELECT count(*) AS count FROM ${this.table}`))[0].count;
  }

  async insertRows(transaction: SqlExecutor, rows: Row[], onBatch?: BatchListener): Promise<void> {
    for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
      const batch = rows.slice(index, index + INSERT_BATCH_SIZE);
      await transaction.runStatement(
        `INSERT INTO ${this.table} (${this.columnList}) VALUES ${batch.map(() => this.placeholders).join()}`,
        batch.flatMap((row) => this.encodeRow(row))
      );
      onBatch?.(batch.length);
    }
  }

  /** Generates the key within the statement, which saves the round trips of a separate query. */
  async insertWithNewId(executor: SqlExecutor, row: Omit<Row, "id">): Promise<void> {
    await executor.runStatement(
      `INSERT INTO ${this.table} (${this.columnList}) VALUES ${this.placeholders.replace("?", NEW_ID_SQL)}`,
      this.encodeRow(row).slice(1)
    );
  }

  /** An updated row keeps its rowid, which records the order of entry. */
  async upsertRow(executor: SqlExecutor, row: Row): Promise<void> {
    const assignments = this.columns.map((column) => `"${column}" = excluded."${column}"`).join();
    await executor.runStatement(
      `INSERT INTO ${this.table} (${this.columnList}) VALUES ${this.placeholders}
       ON CONFLICT ("${this.columns[0]}") DO UPDATE SET ${assignments}`,
      this.encodeRow(row)
    );
  }

  async deleteRow(executor: SqlExecutor, key: SqlValue): Promise<void> {
    await executor.runStatement(`DELETE FROM ${this.table} WHERE "${this.columns[0]}" = ?`, [key]);
  }

  /** Writes the difference between two versions of the whole table. Rows are compared by identity. */
  async syncRows(transaction: SqlExecutor, previousRows: Row[], nextRows: Row[]): Promise<void> {
    if (previousRows === nextRows) return;
    const previousByKey = new Map(previousRows.map((row) => [this.getKey(row), row]));
    const nextKeys = new Set(nextRows.map((row) => this.getKey(row)));
    for (const key of previousByKey.keys()) if (!nextKeys.has(key)) await this.deleteRow(transaction, key);
    const addedRows: Row[] = [];
    for (const row of nextRows) {
      const previousRow = previousByKey.get(this.getKey(row));
      if (!previousRow) addedRows.push(row);
      else if (previousRow !== row) await this.upsertRow(transaction, row);
    }
    await this.insertRows(transaction, addedRows);
  }

  private getKey(row: Row): SqlValue {
    return Reflect.get(row, this.columns[0]) as SqlValue;
  }

  private encodeRow(row: object): SqlValue[] {
    return this.columns.map((column) => {
      const value = Reflect.get(row, column) as SqlValue | boolean;
      return typeof value === "boolean" ? Number(value) : value;
    });
  }

  private decodeRow(row: Record<string, SqlValue | boolean>): Row {
    for (const column of this.booleanColumns) if (row[column] !== null) row[column] = Boolean(row[column]);
    return row as Row;
  }
}
