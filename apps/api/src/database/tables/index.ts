import type { AccountTables } from './accounts';
import type { ImageTables } from './images';
import type { LoyaltyTables } from './loyalty';

export type Tables = AccountTables & ImageTables & LoyaltyTables;
