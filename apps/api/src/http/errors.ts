import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseAway, isDeadlock } from '../database/failures';
import { Refusal } from '../support/refusal';

const fieldName = (instancePath: string) => instancePath.slice(1).replaceAll('/', '.');

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseAway(error) || isDeadlock(error)) return new Refusal('unavailable');
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map((issue) => [
      fieldName(issue.instancePath) || 'body',
      issue.message,
    ]);
    // Reversed so that a field with several problems keeps its first.
    return new Refusal('invalid_input', { fields: Object.fromEntries(problems.reverse()) });
  }
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode < 500) return new Refusal('unreadable_request', { details: { reason: message } });
  return new Refusal('internal_error');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, body } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 429) reply.header('retry-after', body.details?.seconds);
  return reply.code(status).type('application/json').send(body);
}

export function answerErrors(app: FastifyInstance) {
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.setErrorHandler(answerError);
}
