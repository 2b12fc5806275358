import type { Instant } from '@mohur/contract';
import type { Expression } from 'kysely';

/** A value, or a column of the surrounding query that holds one. */
export type Operand<Value> = Value | Expression<Value>;

/** A `Span` whose ends may be columns. */
export interface SpanOperand {
  from: Operand<Instant>;
  until: Operand<Instant>;
}
