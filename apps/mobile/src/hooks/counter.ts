import { parseCardCode, type AppliedCampaign, type StampResult } from '@mohur/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceProblem, haptics } from '../lib/announcements';
import { useCardLookup } from './cards';

type CounterStep =
  | { name: 'scanning'; lastStamp?: StampResult }
  | { name: 'serving'; cardId: string; campaigns: AppliedCampaign[] }
  | { name: 'celebrating'; result: StampResult };

const outOfViewMilliseconds = 2000;

/** The camera repeats a code while it's in view. It counts again only after it has been away. */
function useSightings() {
  const latest = useRef({ code: '', at: 0 });
  return {
    isNew(code: string) {
      const isNew = code !== latest.current.code || Date.now() - latest.current.at > outOfViewMilliseconds;
      latest.current = { code, at: Date.now() };
      return isNew;
    },
    assumeStillInView() {
      latest.current.at = Date.now();
    },
  };
}

/** One customer after another: read a code, serve the card, and be ready for the next. */
export function useCounter(branchId: string) {
  const { t } = useTranslation();
  const [step, setStep] = useState<CounterStep>({ name: 'scanning' });
  const lookup = useCardLookup();
  const sightings = useSightings();

  function lookUp(code: string) {
    if (!parseCardCode(code)) return announceProblem(t('errors.card_not_found'));
    haptics.tick();
    lookup.mutate(
      { code, branchId },
      { onSuccess: ({ id, campaigns = [] }) => setStep({ name: 'serving', cardId: id, campaigns }) },
    );
  }

  function readFromCamera(code: string) {
    if (step.name === 'scanning' && sightings.isNew(code)) lookUp(code);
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
