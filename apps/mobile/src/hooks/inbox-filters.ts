import { analyticsQuery, longestFeedbackPeriod, type AnalyticsPeriod } from '@mohur/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useChooseBranch, useReportBranch } from './branch-choice';
import type { InboxFilters } from './feedback';

export interface InboxChoices extends Pick<InboxFilters, 'formId' | 'lowRating'> {
  /** Left out for all time. */
  days?: AnalyticsPeriod;
}

/** A link may name the period to start with, and ask for the low ratings. */
export function useInboxFilters() {
  const link = useLocalSearchParams<{ days?: string; lowRating?: string }>();
  const branch = useReportBranch();
  const chooseBranch = useChooseBranch();
  const [choices, setChoices] = useState<InboxChoices>({
    days: analyticsQuery.safeParse(link).data?.days,
    lowRating: link.lowRating === 'true' || undefined,
  });
  const filters: InboxFilters = {
    ...choices,
    days: choices.days ?? longestFeedbackPeriod,
    branchId: branch?.id,
  };

  function clear() {
    setChoices({});
    chooseBranch(undefined);
  }

  return {
    filters,
    choices,
    isNarrowed: branch !== undefined || Object.values(choices).some(Boolean),
    change: (changes: InboxChoices) => setChoices({ ...choices, ...changes }),
    clear,
  };
}
