export type MenuTables = unknown;
