import { z } from 'zod';
import { accountErrors } from './account';
import { analysisErrors } from './analyses';
import { authErrors } from './auth';
import { branchErrors } from './branches';
import { businessErrors } from './business';
import { campaignErrors } from './campaigns';
import { cardErrors } from './cards';
import { customerErrors } from './customers';
import { formErrors } from './forms';
import { groupErrors } from './groups';
import { imageErrors } from './images';
import { importErrors } from './imports';
import { limitErrors } from './limits';
import { menuErrors } from './menu';
import { moneyErrors } from './money';
import { orderingErrors } from './ordering';
import { orderErrors } from './orders';
import { programErrors } from './programs';
import { pushErrors } from './pushes';
import { reservationErrors } from './reservations';
import { resourceErrors } from './resources';
import { rewardErrors } from './rewards';
import { stampErrors } from './stamps';
import { teamErrors } from './team';

const commonErrors = {
  unreadable_request: { status: 422, message: "The request couldn't be read." },
  forbidden: { status: 403, message: "Your role doesn't allow this." },
  not_found: { status: 404, message: "We couldn't find that. It may have been removed." },
  too_large: { status: 413, message: 'That is too large to send.' },
  invalid_input: { status: 422, message: 'Some details need correcting.' },
  idempotency_key_reused: { status: 422, message: 'This request key was already used for something else.' },
  update_needed: { status: 426, message: 'Update the app to carry on.' },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again in {{minutes}} min.' },
  internal_error: { status: 500, message: 'Something went wrong on our side.' },
  unavailable: { status: 503, message: "We can't reach the server right now." },
};

/** Every error that the API answers with. `{{name}}` is filled from the error's `details`. */
export const apiErrors = {
  ...commonErrors,
  ...accountErrors,
  ...analysisErrors,
  ...authErrors,
  ...branchErrors,
  ...businessErrors,
  ...campaignErrors,
  ...cardErrors,
  ...customerErrors,
  ...formErrors,
  ...groupErrors,
  ...imageErrors,
  ...importErrors,
  ...limitErrors,
  ...menuErrors,
  ...moneyErrors,
  ...orderErrors,
  ...orderingErrors,
  ...programErrors,
  ...pushErrors,
  ...reservationErrors,
  ...resourceErrors,
  ...rewardErrors,
  ...stampErrors,
  ...teamErrors,
};
export type ErrorCode = keyof typeof apiErrors;

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
