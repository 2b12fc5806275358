import { z } from 'zod';
import { authErrors } from './auth';
import { branchErrors } from './branches';
import { cardErrors } from './cards';
import { customerErrors } from './customers';
import { imageErrors } from './images';
import { moneyErrors } from './money';
import { programErrors } from './programs';
import { rewardErrors } from './rewards';
import { stampErrors } from './stamps';

export const commonErrors = {
  unreadable_request: { status: 400, message: "The request couldn't be read." },
  forbidden: { status: 403, message: "Your role doesn't allow this." },
  not_found: { status: 404, message: "We couldn't find that. It may have been removed." },
  too_large: { status: 413, message: 'That is too large to send.' },
  invalid_input: { status: 422, message: 'Some details need correcting.' },
  idempotency_key_reused: { status: 422, message: 'This request key was already used for something else.' },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again in {{minutes}} min.' },
  internal_error: { status: 500, message: 'Something went wrong on our side.' },
  unavailable: { status: 503, message: "We can't reach the server right now." },
};

/** Every error that the API answers with. `{{name}}` is filled from the error's `details`. */
export const apiErrors = {
  ...commonErrors,
  ...authErrors,
  ...branchErrors,
  ...cardErrors,
  ...customerErrors,
  ...imageErrors,
  ...moneyErrors,
  ...programErrors,
  ...rewardErrors,
  ...stampErrors,
};
export type ErrorCode = keyof typeof apiErrors;

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
