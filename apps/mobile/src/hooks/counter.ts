import { parseCardCode, type AppliedCampaign, type Card, type StampResult } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceProblem, haptics } from '../lib/announcements';
import { createSightings } from '../lib/sightings';
import { isLookupUnderWay, useCardLookup } from './cards';

type CounterStep =
  | { name: 'scanning'; lastStamp?: StampResult }
  | { name: 'serving'; cardId: string; campaigns: AppliedCampaign[] }
  | { name: 'celebrating'; result: StampResult };

/** One customer after another: read a code, serve the card, and be ready for the next. */
export function useCounter(branchId: string) {
  const { t } = useTranslation();
  const [step, setStep] = useState<CounterStep>({ name: 'scanning' });
  const [sightings] = useState(createSightings);
  const lookup = useCardLookup();

  // A card that is being served is never swapped for another under the person's thumb.
  function serve({ id, campaigns = [] }: Card) {
    setStep((present) =>
      present.name === 'scanning' ? { name: 'serving', cardId: id, campaigns } : present,
    );
  }

  function lookUp(code: string) {
    if (!parseCardCode(code)) return announceProblem(t('errors.card_not_found'));
    haptics.tick();
    lookup.mutate({ code, branchId }, { onSuccess: serve });
  }

  /** A second code in view waits until the counter is free. */
  function readFromCamera(code: string) {
    if (sightings.isRepeat(code) || step.name !== 'scanning' || isLookupUnderWay()) return;
    sightings.markRead(code);
    lookUp(code);
  }

  function nextCustomer(lastStamp?: StampResult) {
    sightings.assumeStillInView();
    setStep({ name: 'scanning', lastStamp });
  }

  function finishStamp(result: StampResult) {
    if (result.issuedRewards.length > 0) setStep({ name: 'celebrating', result });
    else nextCustomer(result);
  }

  return { step, isLookingUp: lookup.isPending, lookUp, readFromCamera, nextCustomer, finishStamp };
}
