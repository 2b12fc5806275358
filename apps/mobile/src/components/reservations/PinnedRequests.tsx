import type { Reservation } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReservationMoves } from '../../hooks/reservations';
import { useWaiting } from '../../hooks/waiting';
import { dotted, formatDateTime } from '../../lib/format';
import { describeParty, guestOf } from '../../lib/reservations/wording';
import { colors, radius, sizes, space } from '../../theme';
import { Caption, Column, Icon, IconButton, Inline, Text, Touchable } from '../ui';

function PinnedRequest({ request }: { request: Reservation }) {
  const { t } = useTranslation();
  const { make, underWay } = useReservationMoves(request);
  const name = guestOf(request);

  return (
    <Inline style={styles.request}>
      <Touchable onPress={() => router.push(`/reservations/${request.id}`)} style={styles.summary}>
        <Text variant="label" color="onNavy" numberOfLines={1}>
          {name}
        </Text>
        <Caption color="secondaryOnNavy">
          {dotted(formatDateTime(request.localStart), describeParty(request))}
        </Caption>
        {request.earlierNoShows > 0 && (
          <Caption color="dangerTint">{t('reservations.noShows', { count: request.earlierNoShows })}</Caption>
        )}
      </Touchable>
      <IconButton
        icon="checkmark"
        label={t('reservations.confirmGuest', { name })}
        disabled={underWay !== undefined}
        onPress={() => make('confirmed')}
      />
    </Inline>
  );
}

interface Props {
  requests: Reservation[];
  hasMore: boolean;
  /** Spells out the soonest one, where there is room. The heading leads to them all. */
  showsSoonest: boolean;
}

export function PinnedRequests({ requests, hasMore, showsSoonest }: Props) {
  const { t } = useTranslation();
  const waiting = useWaiting()?.reservations;
  const [soonest] = requests;
  if (!soonest) return null;

  const heading = t('reservations.waiting', { count: hasMore && waiting ? waiting.count : requests.length });
  return (
    <Column gap="none" style={styles.card}>
      <Touchable
        aria-label={heading}
        onPress={() => router.push('/reservations/requests')}
        style={styles.heading}
      >
        <Text variant="strong" color="onNavy" fill>
          {heading}
        </Text>
        <Icon name="chevron-forward" size={18} color="secondaryOnNavy" />
      </Touchable>
      {showsSoonest && <PinnedRequest key={soonest.id} request={soonest} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.margin, borderRadius: radius.card, backgroundColor: colors.navy },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small, minHeight: sizes.target },
  request: {
    paddingTop: space.small,
    paddingBottom: space.gap,
    borderTopWidth: 1,
    borderColor: colors.hairlineOnNavy,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.target },
});
