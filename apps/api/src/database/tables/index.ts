import type { AccountTables } from './accounts';
import type { CampaignTables } from './campaigns';
import type { FeedbackTables } from './feedback';
import type { ImageTables } from './images';
import type { ImportTables } from './imports';
import type { LoyaltyTables } from './loyalty';
import type { MenuTables } from './menu';
import type { OrderTables } from './orders';
import type { ReservationTables } from './reservations';

export type Tables = AccountTables &
  ImageTables &
  LoyaltyTables &
  MenuTables &
  OrderTables &
  ReservationTables &
  FeedbackTables &
  CampaignTables &
  ImportTables;
