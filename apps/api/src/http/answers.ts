import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks an answer against its schema and drops what the schema doesn't name. The type provider's own
 * serializer runs schemas backwards, a direction that zod can't compile.
 */
export const serializeAnswers: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (answer) => JSON.stringify(compiled.parse(answer));
};
