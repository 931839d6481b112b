/** The app's SQLite database. */
export interface Storage {
  /** Runs one statement. Statements run in the order in which they were asked for. */
  execute<Row = never>(statement: string, values?: (string | number | null)[]): Promise<Row[]>;
}

/** One secret in the phone's keychain. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
