export type FeedbackTables = unknown;
