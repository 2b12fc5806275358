import type { ErrorCode } from '@mohur/contract';
import { accountErrors } from './account';
import { commonErrors } from './common';
import { feedbackErrors } from './feedback';
import { loyaltyErrors } from './loyalty';
import { menuErrors } from './menu';
import { orderErrors } from './orders';
import { reservationErrors } from './reservations';
import { teamErrors } from './team';

export const errors: Record<ErrorCode, string> = {
  ...commonErrors,
  ...accountErrors,
  ...feedbackErrors,
  ...loyaltyErrors,
  ...menuErrors,
  ...orderErrors,
  ...reservationErrors,
  ...teamErrors,
};
