import type { Program } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { SharedNotice } from '../branches/SharedNotice';
import { StampCard } from '../cards/StampCard';
import { Row, RowGroup, Screen, ScrollBody } from '../ui';

/** A programme that also runs at branches the manager doesn't have, and so can't change. */
export function SharedProgram({ program }: { program: Program }) {
  const { t } = useTranslation();
  return (
    <Screen title={program.name}>
      <ScrollBody>
        <StampCard program={program} stamps={0} />
        <SharedNotice />
        <RowGroup>
          <Row label={t('common.status')} detail={t(`programs.statuses.${program.status}`)} />
          <Row
            label={t('programs.validity')}
            detail={
              program.rewardValidityDays > 0 ? String(program.rewardValidityDays) : t('rewards.neverExpires')
            }
          />
          {program.terms !== '' && <Row label={t('programs.terms')} detail={program.terms} />}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
