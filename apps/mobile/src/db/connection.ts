export type SqlValue = string | number | null;

/** One open SQLite connection. It begins no transaction of its own. */
export type SqlConnection = Readonly<{
  /** Runs several statements that take no values. */
  script(sql: string): Promise<void>;
  run(sql: string, values?: readonly SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}>;
