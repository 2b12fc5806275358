import type { AccountTables } from './accounts';
import type { LoyaltyTables } from './loyalty';

export type Tables = AccountTables & LoyaltyTables;
