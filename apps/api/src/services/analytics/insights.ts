import { absenceDays, expiryNoticeDays, type Insight } from '@mohur/contract';
import { figuresOf, sumOf, type Tally } from './measures';
import type { Scope } from './scope';

const mostInsights = 3;

// Each rule asks for enough events that chance alone is an unlikely cause.
const notableRatingFall = { stars: 0.3, ratings: 5 };
const notableSlowing = { drop: 0.2, stamps: 50 };
const notableNoShows = { rate: 0.15, count: 3 };

interface Evidence {
  scope: Scope;
  current: Tally[];
  previous: Tally[];
  inactiveCustomers: number;
  expiringRewards: number;
}

function inactiveCustomers({ inactiveCustomers: count }: Evidence): Insight | null {
  return count > 0 ? { kind: 'inactiveCustomers', count, days: absenceDays.inactive } : null;
}

function ratingFell({ current, previous }: Evidence): Insight | null {
  const rating = figuresOf(current).averageRating;
  const previousRating = figuresOf(previous).averageRating;
  const fewestRatings = Math.min(sumOf(current, 'ratings'), sumOf(previous, 'ratings'));
  if (rating === null || previousRating === null || fewestRatings < notableRatingFall.ratings) return null;
  // Rounded, because in floating point 5 - 4.7 is just under 0.3.
  const fall = Number((previousRating - rating).toFixed(6));
  return fall >= notableRatingFall.stars ? { kind: 'ratingFell', rating, previousRating } : null;
}

const stampsAt = (branchId: string, tallies: Tally[]) =>
  sumOf(
    tallies.filter((row) => row.branchId === branchId),
    'stamps',
  );

function branchSlowed({ scope, current, previous }: Evidence): Insight | null {
  const [slowest] = scope.branches
    .filter(({ id, active }) => active && stampsAt(id, previous) >= notableSlowing.stamps)
    .map(({ id, name }) => {
      const before = stampsAt(id, previous);
      return { branchId: id, name, drop: (before - stampsAt(id, current)) / before };
    })
    .sort((first, second) => second.drop - first.drop);
  return slowest && slowest.drop >= notableSlowing.drop ? { kind: 'branchSlowed', ...slowest } : null;
}

function frequentNoShows({ current }: Evidence): Insight | null {
  const rate = figuresOf(current).noShowRate ?? 0;
  const isNotable = rate >= notableNoShows.rate && sumOf(current, 'noShows') >= notableNoShows.count;
  return isNotable ? { kind: 'frequentNoShows', rate } : null;
}

function rewardsExpiring({ expiringRewards: count }: Evidence): Insight | null {
  return count > 0 ? { kind: 'rewardsExpiring', count, days: expiryNoticeDays } : null;
}

const rulesByImportance = [inactiveCustomers, ratingFell, branchSlowed, frequentNoShows, rewardsExpiring];

export const chooseInsights = (evidence: Evidence): Insight[] =>
  rulesByImportance.flatMap((rule) => rule(evidence) ?? []).slice(0, mostInsights);
