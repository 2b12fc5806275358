import { apiErrors, errorSchema, type ErrorBody, type ErrorCode, type FieldProblem } from '@mohur/contract';
import { isAxiosError, isCancel } from 'axios';
import { i18n } from '../../i18n';
import { fieldProblems } from '../../i18n/locales/en';

/** The server's "no", if that is what this error is. After any other error the outcome is unknown. */
export function refusalOf(error: unknown): ErrorBody | undefined {
  if (!isAxiosError(error) || !error.response || error.response.status >= 500) return undefined;
  return errorSchema.safeParse(error.response.data).data;
}

export const isRefusedWith = (error: unknown, code: ErrorCode) => refusalOf(error)?.code === code;

/** No answer, or a gateway's word that the server is away. A 500 is one request's failure. */
export function isUnreachable(error: unknown): boolean {
  return !isCancel(error) && isAxiosError(error) && (error.response?.status ?? 503) > 500;
}

const isErrorCode = (code: string): code is ErrorCode => code in apiErrors;
const isFieldProblem = (code: string): code is FieldProblem => code in fieldProblems;

export function describeFailure(error: unknown): string {
  const refusal = refusalOf(error);
  if (!refusal) return i18n.t(isUnreachable(error) ? 'errors.unavailable' : 'errors.internal_error');
  return isErrorCode(refusal.code)
    ? i18n.t(`errors.${refusal.code}`, { replace: refusal.details })
    : refusal.message;
}

/** Words a field's problem, such as `too_long:80` or `phone_taken`. */
export function describeFieldProblem(problem: string): string {
  const [code = '', limit] = problem.split(':');
  if (isErrorCode(code)) return i18n.t(`errors.${code}`, { limit });
  return i18n.t(`fieldProblems.${isFieldProblem(code) ? code : 'invalid'}`, { limit });
}
