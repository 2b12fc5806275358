import { usualEnd, type Instant, type ResourceType, type WallTime } from '@mohur/contract';
import { fieldRefusal } from '../../support/refusal';
import { addTime, instantAt, inZone, toInstant, wallTimeAt, type Span } from '../../support/time';

const longestStay = { days: 366 };

export function requireSpan(from: Instant, until: Instant): Span {
  if (until <= from) throw fieldRefusal('localEnd', 'reservation_ends_first');
  if (until > addTime(from, longestStay)) throw fieldRefusal('localEnd', 'reservation_too_long');
  return { from, until };
}

interface Slot {
  resourceType: ResourceType;
  localStart?: WallTime;
  localEnd?: WallTime;
}

/** A missing start is the present minute, and a missing end gives the type's usual length. */
export function usualSpan(
  { resourceType, localStart, localEnd }: Slot,
  timezone: string,
  now: Instant,
): Span {
  const thisMinute = toInstant(
    inZone(now, timezone).round({ smallestUnit: 'minute', roundingMode: 'floor' }),
  );
  const from = localStart ? instantAt(localStart, timezone) : thisMinute;
  return { from, until: instantAt(localEnd ?? usualEnd(resourceType, wallTimeAt(from, timezone)), timezone) };
}
