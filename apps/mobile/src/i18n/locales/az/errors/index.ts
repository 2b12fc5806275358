import type { ErrorCode } from '@mohur/contract';
import { commonErrors } from './common';
import { loyaltyErrors } from './loyalty';

export const errors: Record<ErrorCode, string> = {
  ...commonErrors,
  ...loyaltyErrors,
};
