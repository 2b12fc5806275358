export type ReservationTables = unknown;
