import type { ErrorCode } from '@mohur/contract';
import { accountErrors } from './account';
import { businessErrors } from './business';
import { campaignErrors } from './campaigns';
import { commonErrors } from './common';
import { feedbackErrors } from './feedback';
import { groupErrors } from './groups';
import { importErrors } from './imports';
import { limitErrors } from './limits';
import { loyaltyErrors } from './loyalty';
import { menuErrors } from './menu';
import { orderErrors } from './orders';
import { reservationErrors } from './reservations';
import { teamErrors } from './team';

export const errors: Record<ErrorCode, string> = {
  ...commonErrors,
  ...accountErrors,
  ...businessErrors,
  ...campaignErrors,
  ...feedbackErrors,
  ...groupErrors,
  ...importErrors,
  ...limitErrors,
  ...loyaltyErrors,
  ...menuErrors,
  ...orderErrors,
  ...reservationErrors,
  ...teamErrors,
};
