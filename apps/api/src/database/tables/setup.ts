export type SetupTables = unknown;
