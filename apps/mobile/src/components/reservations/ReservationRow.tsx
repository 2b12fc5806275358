import {
  editableReservationStatuses,
  type LocalDate,
  type Reservation,
  type ReservationMove,
} from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatTime } from '../../lib/format';
import { dateOf, stayPhaseOn } from '../../lib/reservations/schedule';
import { describeParty, guestOf } from '../../lib/reservations/wording';
import { space } from '../../theme';
import { Caption, Column, Icon, Inline, Panel, Tag, Text, Touchable } from '../ui';
import { QuickMoves } from './MoveButtons';
import { ReservationStatusTag } from './ReservationStatusTag';

interface Props {
  reservation: Reservation;
  /** The day that the list shows. Without one, the row names its own. */
  date?: LocalDate;
  moves?: ReservationMove[];
}

function When({ reservation, date }: Props) {
  const { t } = useTranslation();
  const { localStart, localEnd } = reservation;
  const phase = date ? stayPhaseOn(date, reservation) : undefined;
  const endOrDay = date === dateOf(localStart) ? formatTime(localEnd) : formatDate(localStart);

  return (
    <Column gap="none" style={styles.when}>
      {phase === 'staying' ? (
        <Icon name="bed-outline" size={22} />
      ) : (
        <Text variant="strong">{formatTime(phase === 'leaving' ? localEnd : localStart)}</Text>
      )}
      <Caption>{phase ? t(`reservations.phases.${phase}`) : endOrDay}</Caption>
    </Column>
  );
}

export function ReservationRow({ reservation, date, moves = [] }: Props) {
  const { t } = useTranslation();
  const { id, status, note, earlierNoShows } = reservation;
  const isOpen = editableReservationStatuses.includes(status);

  return (
    <Panel style={styles.row}>
      <Touchable onPress={() => router.push(`/reservations/${id}`)} style={styles.summary}>
        <When reservation={reservation} date={date} />
        <Column gap="tight" fill>
          <Column gap="none">
            <Text variant="strong" color={isOpen ? 'navy' : 'secondary'} numberOfLines={2}>
              {guestOf(reservation)}
            </Text>
            <Caption>{describeParty(reservation)}</Caption>
            {isOpen && note ? (
              <Caption color="navy" numberOfLines={1}>
                {note}
              </Caption>
            ) : null}
          </Column>
          <Inline gap="tight" wrap>
            <ReservationStatusTag reservation={reservation} />
            {status === 'requested' && earlierNoShows > 0 && (
              <Tag tone="danger" label={t('reservations.noShows', { count: earlierNoShows })} />
            )}
          </Inline>
        </Column>
      </Touchable>
      {moves.length > 0 && (
        <Inline gap="small" style={styles.moves}>
          <QuickMoves key={id} reservation={reservation} moves={moves} />
        </Inline>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small, padding: 14 },
  // The summary takes the spare width. Buttons that don't fit beside it drop to a line of their own.
  summary: { flexDirection: 'row', gap: space.small, flexBasis: 200, flexGrow: 100 },
  moves: { flexGrow: 1 },
  when: { minWidth: 54 },
});
