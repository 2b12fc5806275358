import type { Instant } from '@mohur/contract';
import type { Expression } from 'kysely';

/** A value, or a column or a placeholder that stands for one. */
export type Operand<Value> = Value | Expression<Value>;

export type Operands<Values> = { [Name in keyof Values]: Operand<Values[Name]> };

/** A `Span` whose ends may be columns. */
export interface SpanOperand {
  from: Operand<Instant>;
  until: Operand<Instant>;
}

/** An actor, or the values of a prepared statement. */
export interface OfBusiness {
  businessId: Operand<string>;
}
