export type ImportTables = unknown;
