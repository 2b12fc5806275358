import { editableReservationStatuses, nextReservationStatuses, type Reservation } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBranchName } from '../../hooks/membership';
import { useMinuteRefresh } from '../../hooks/reservations';
import { dotted, formatDate, formatShortWeekday, formatTime } from '../../lib/format';
import { nightsOf } from '../../lib/reservations/schedule';
import { guestOf } from '../../lib/reservations/wording';
import { CallButton } from '../customers/CallButton';
import { CustomerLine } from '../customers/CustomerLine';
import { resourceIcons } from '../resources/icons';
import {
  Caption,
  Column,
  Divider,
  IconButton,
  Inline,
  Notice,
  Panel,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Tag,
  Text,
} from '../ui';
import { AllowedMoves } from './MoveButtons';
import { ReservationStatusTag } from './ReservationStatusTag';

function Moment({ label, time }: { label: string; time: string }) {
  return (
    <Column gap="none" fill>
      <Caption>{label}</Caption>
      <Text variant="title">{formatTime(time)}</Text>
      <Caption color="navy">{dotted(formatShortWeekday(time), formatDate(time))}</Caption>
    </Column>
  );
}

function Summary({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const { guestPhone, earlierNoShows } = reservation;
  const nights = nightsOf(reservation);

  return (
    <Panel>
      <CustomerLine
        customer={{ displayName: guestOf(reservation), phone: guestPhone }}
        trailing={guestPhone ? <CallButton phone={guestPhone} /> : null}
      />
      {earlierNoShows > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('reservations.noShows', { count: earlierNoShows })}
        />
      )}
      <Divider />
      <Inline style={styles.moments}>
        <Moment label={t('reservations.start')} time={reservation.localStart} />
        <Moment label={t('reservations.end')} time={reservation.localEnd} />
      </Inline>
      <Inline gap="small" wrap>
        <ReservationStatusTag reservation={reservation} />
        {nights > 0 && <Tag icon="moon-outline" label={t('reservations.nights', { count: nights })} />}
      </Inline>
    </Panel>
  );
}

interface Props {
  reservation: Reservation;
  onRefresh: () => Promise<unknown>;
}

export function ReservationDetail({ reservation, onRefresh }: Props) {
  const { t } = useTranslation();
  const { id, branchId, status, resourceType, resourceLabel, partySize, note, source } = reservation;
  const branchName = useBranchName(branchId);
  useMinuteRefresh();

  return (
    <Screen
      title={t('reservations.one')}
      subtitle={branchName}
      action={
        editableReservationStatuses.includes(status) && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => router.push(`/reservations/${id}/edit`)}
          />
        )
      }
      footer={nextReservationStatuses[status].length > 0 && <AllowedMoves reservation={reservation} />}
    >
      <ScrollBody onRefresh={onRefresh}>
        <Summary reservation={reservation} />
        {note ? <Notice icon="chatbox-ellipses-outline" message={note} /> : null}
        <RowGroup>
          <Row
            icon={resourceIcons[resourceType]}
            label={resourceLabel ?? t(`reservations.unassigned.${resourceType}`)}
            detail={resourceLabel ? t(`resources.types.${resourceType}`) : undefined}
          />
          <Row icon="people-outline" label={t('reservations.guests', { count: partySize })} />
        </RowGroup>
        <Caption centered>{t(`reservations.sources.${source}`)}</Caption>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  moments: { alignItems: 'flex-start' },
});
