import { apiErrors, type ErrorCode } from '@mohur/contract';

const messages = Object.entries(apiErrors).map(([code, { message }]) => [code, message]);

export const errors: Record<ErrorCode, string> = Object.fromEntries(messages);
