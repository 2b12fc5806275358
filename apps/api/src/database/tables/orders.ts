export type OrderTables = unknown;
