import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted, formatTime } from '../../lib/format';
import { minutesInDay } from '../../lib/reservations/schedule';
import type { Block, Slot, Stretch, Track } from '../../lib/reservations/timeline';
import { describeParty, describePeriod, describeStatus, guestOf } from '../../lib/reservations/wording';
import { colors, sizes, space, tones } from '../../theme';
import { Icon, Inline, Text, Touchable } from '../ui';
import { statusLooks } from './ReservationStatusTag';

const laneHeight = sizes.control;
/** Lanes have a fixed height, so that labels and tracks line up. */
export const laneText = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

export const shareOfDay = (minutes: number) => `${(minutes / minutesInDay) * 100}%` as const;
export const heightOf = (track: Track) =>
  (Math.max(0, ...track.blocks.map(({ lane }) => lane)) + 1) * laneHeight;

const placeOf = ({ from, until }: Stretch, lane = 0) => [
  styles.place,
  { left: shareOfDay(from), width: shareOfDay(until - from), top: lane * laneHeight },
];

function BookedBlock({ block }: { block: Block }) {
  const { t } = useTranslation();
  const { reservation } = block;
  const { tone, icon } = statusLooks[reservation.status];
  const { text, fill } = tones[tone];

  return (
    <Touchable
      aria-label={dotted(
        guestOf(reservation),
        describeParty(reservation),
        describePeriod(reservation),
        describeStatus(reservation),
      )}
      onPress={() => router.push(`/reservations/${reservation.id}`)}
      style={placeOf(block, block.lane)}
    >
      <View
        style={[
          styles.block,
          { backgroundColor: fill, borderColor: reservation.status === 'confirmed' ? colors.success : fill },
          reservation.status === 'requested' && styles.requested,
        ]}
      >
        <Text variant="label" color={text} {...laneText}>
          {guestOf(reservation)}
        </Text>
        <Inline gap="tight">
          <Icon name={icon} size={12} color={text} />
          <Text variant="tiny" color={text} {...laneText}>
            {t('reservations.guests', { count: reservation.partySize })}
          </Text>
        </Inline>
      </View>
    </Touchable>
  );
}

function FreeSlot({ track: { type, label }, slot }: { track: Track; slot: Slot }) {
  const { t } = useTranslation();
  const { localStart, localEnd } = slot;
  const time = formatTime(localStart);
  const params = { resourceType: type, resourceLabel: label, localStart, localEnd };

  return (
    <Touchable
      aria-label={t('reservations.bookSlot', { label, time })}
      onPress={() => router.push({ pathname: '/reservations/new', params })}
      style={placeOf(slot)}
    >
      <View style={styles.slot}>
        <Text variant="tiny" color="secondary" {...laneText}>
          {type === 'room' ? t('reservations.free') : time}
        </Text>
      </View>
    </Touchable>
  );
}

export function TimelineTrack({ track }: { track: Track }) {
  return (
    <View style={{ height: heightOf(track) }}>
      {track.blocks.map((block) => (
        <BookedBlock key={block.reservation.id} block={block} />
      ))}
      {track.slots.map((slot) => (
        <FreeSlot key={slot.from} track={track} slot={slot} />
      ))}
    </View>
  );
}

const tile = {
  flex: 1,
  justifyContent: 'center',
  borderRadius: 10,
  borderWidth: 1,
  overflow: 'hidden',
} as const;

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    height: laneHeight,
    paddingHorizontal: 1.5,
    paddingVertical: 3,
    overflow: 'hidden',
  },
  block: { ...tile, paddingHorizontal: space.small },
  requested: { borderStyle: 'dashed', borderColor: colors.secondary, backgroundColor: colors.card },
  slot: { ...tile, alignItems: 'center', borderColor: colors.hairline },
});
