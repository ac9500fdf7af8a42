export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that Lamppost uses. */
export interface SqlDatabase {
  execAsync: (statements: string) => Promise<void>;
  runAsync: (statement: string, values: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(query: string, values: SqlValue[]) => Promise<Row[]>;
}
