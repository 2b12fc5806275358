import { resourceTypes, type ReservationDay, type ResourceType } from '@mohur/contract';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCan } from '../../hooks/membership';
import { dateOf, minutesInDay } from '../../lib/reservations/schedule';
import { hourMarks, minuteOn, openingMinute, tracksOf, type Track } from '../../lib/reservations/timeline';
import { colors, space } from '../../theme';
import { NoResources } from '../resources/NoResources';
import { Button, Panel, Text } from '../ui';
import { heightOf, laneText, shareOfDay, TimelineTrack } from './TimelineTrack';

function TrackLabel({ track }: { track: Track }) {
  const { t } = useTranslation();
  const { label, type, capacity } = track;
  const isShort = label !== null && label.length <= 8;
  return (
    <View style={[styles.label, { height: heightOf(track) }]}>
      <Text variant={isShort ? 'label' : 'tiny'} {...laneText} numberOfLines={2}>
        {label ?? t(`reservations.unassigned.${type}`)}
      </Text>
      {capacity ? (
        <Text variant="tiny" color="secondary" {...laneText}>
          {t('resources.holds', { capacity })}
        </Text>
      ) : null}
    </View>
  );
}

function Grid({ tracks, hoursApart, now }: { tracks: Track[]; hoursApart: number; now: number | undefined }) {
  return (
    <View style={styles.grid}>
      <View style={styles.axis} aria-hidden>
        {hourMarks
          .filter((mark) => mark % (hoursApart * 60) === 0)
          .map((mark) => (
            <Text
              key={mark}
              variant="tiny"
              color="secondary"
              {...laneText}
              style={[styles.hour, { left: shareOfDay(mark) }]}
            >
              {String(mark / 60).padStart(2, '0')}:00
            </Text>
          ))}
      </View>
      {now !== undefined && <View style={[styles.past, { width: shareOfDay(now) }]} />}
      {tracks.map((track) => (
        <TimelineTrack key={track.key} track={track} />
      ))}
    </View>
  );
}

/** Each minute is one point wide. */
function HourScroller({ opensAt, children }: { opensAt: number; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollTo({ x: opensAt, animated: false })}
      contentContainerStyle={styles.wholeDay}
    >
      {children}
    </ScrollView>
  );
}

/** Rooms go by the night, so their whole day fits the screen. Tables and services scroll by the hour. */
function Board({ day, type, tracks }: { day: ReservationDay; type: ResourceType; tracks: Track[] }) {
  const { t } = useTranslation();
  const now = day.date === dateOf(day.localNow) ? minuteOn(day.date, day.localNow) : undefined;

  return (
    <Panel style={styles.board}>
      <View style={styles.labels}>
        <View style={styles.axis}>
          <Text variant="tiny" role="heading" {...laneText}>
            {t(`resources.groups.${type}`)}
          </Text>
        </View>
        {tracks.map((track) => (
          <TrackLabel key={track.key} track={track} />
        ))}
      </View>
      {type === 'room' ? (
        <Grid tracks={tracks} hoursApart={6} now={now} />
      ) : (
        <HourScroller opensAt={openingMinute(tracks, now)}>
          <Grid tracks={tracks} hoursApart={1} now={now} />
        </HourScroller>
      )}
    </Panel>
  );
}

export function Timeline({ day }: { day: ReservationDay }) {
  const { t } = useTranslation();
  const canManage = useCan('resources.manage');
  const tracks = tracksOf(day);
  if (tracks.length === 0) return <NoResources />;

  return (
    <>
      {resourceTypes.map((type) => {
        const ofType = tracks.filter((track) => track.type === type);
        return ofType.length > 0 && <Board key={type} day={day} type={type} tracks={ofType} />;
      })}
      {canManage && (
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          label={t('resources.title')}
          onPress={() => router.push('/resources')}
        />
      )}
    </>
  );
}

const axisHeight = 26;

const styles = StyleSheet.create({
  board: { flexDirection: 'row', gap: space.tight, padding: space.small, paddingLeft: 14 },
  labels: { width: 72 },
  label: { justifyContent: 'center' },
  wholeDay: { width: minutesInDay },
  grid: { flex: 1 },
  axis: { height: axisHeight, justifyContent: 'center' },
  hour: { position: 'absolute', paddingLeft: 2 },
  past: {
    position: 'absolute',
    top: axisHeight,
    bottom: 0,
    borderRightWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.page,
  },
});
