import { apiErrors, type ErrorBody, type ErrorCode } from '@mohur/contract';

/** An expected "no", which the caller gets as `{code, message}`. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, extra: Pick<ErrorBody, 'fields' | 'details'> = {}) {
    const { status, message } = apiErrors[code];
    super(message.replace(/{{(\w+)}}/g, (_, name: string) => String(extra.details?.[name])));
    this.status = status;
    this.body = { code, message: this.message, ...extra };
  }
}

/** A refusal that a form shows beside one field. */
export const fieldRefusal = (field: string, code: ErrorCode) =>
  new Refusal(code, { fields: { [field]: code } });

export const invalidField = (field: string) =>
  new Refusal('invalid_input', { fields: { [field]: 'invalid' } });

export const notFound = () => new Refusal('not_found');
