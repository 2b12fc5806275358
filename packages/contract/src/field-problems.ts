import { z } from 'zod';

export type FieldProblem =
  | 'required'
  | 'invalid'
  | 'invalid_email'
  | 'invalid_characters'
  | 'whole_number'
  | 'too_short'
  | 'too_long'
  | 'too_few'
  | 'too_many'
  | 'at_least'
  | 'at_most';

type ProblemWithLimit = FieldProblem | `${FieldProblem}:${number | bigint}`;

function describeTooSmall(origin: string, minimum: number | bigint): ProblemWithLimit {
  if (origin === 'string') return minimum === 1 ? 'required' : `too_short:${minimum}`;
  return origin === 'array' ? `too_few:${minimum}` : `at_least:${minimum}`;
}

function describeTooBig(origin: string, maximum: number | bigint): ProblemWithLimit {
  if (origin === 'string') return `too_long:${maximum}`;
  return origin === 'array' ? `too_many:${maximum}` : `at_most:${maximum}`;
}

function describeIssue(issue: z.core.$ZodRawIssue): ProblemWithLimit {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  switch (issue.code) {
    case 'too_small':
      return describeTooSmall(issue.origin, issue.minimum);
    case 'too_big':
      return describeTooBig(issue.origin, issue.maximum);
    case 'invalid_format':
      return issue.format === 'email' ? 'invalid_email' : 'invalid';
    case 'invalid_type':
      return ['int', 'number'].includes(issue.expected) ? 'whole_number' : 'invalid';
    default:
      return 'invalid';
  }
}

// Schemas report codes instead of sentences, so the app can word a problem in the reader's language
// whether the form or the server found it.
z.config({ customError: describeIssue });
