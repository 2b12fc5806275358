import type { LocalDate } from '@mohur/contract';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { haptics } from '../../lib/announcements';
import { formatLongDate, formatShortWeekday } from '../../lib/format';
import { addDays, dateOf, daysBetween, midnightOf } from '../../lib/reservations/schedule';
import { colors, radius, space } from '../../theme';
import { Text, Touchable } from '../ui';

const daysBack = 7;
const daysAhead = 28;
const dayWidth = 46;
const dayGap = 6;

interface Props {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** The weeks around today, or around the chosen date when that is further off. */
function datesAround(date: LocalDate, today: LocalDate) {
  const distance = daysBetween(today, date);
  const centre = midnightOf(distance > -daysBack && distance < daysAhead ? today : date);
  return Array.from({ length: daysBack + daysAhead + 1 }, (_, index) =>
    dateOf(addDays(centre, index - daysBack)),
  );
}

export function DateStrip({ date, today, onChange }: Props) {
  const strip = useRef<ScrollView>(null);
  const dates = datesAround(date, today);
  const x = Math.max(dates.indexOf(date) - 1, 0) * (dayWidth + dayGap);
  const showChosen = useCallback((animated: boolean) => strip.current?.scrollTo({ x, animated }), [x]);
  useEffect(() => void showChosen(true), [showChosen, date]);

  function choose(day: LocalDate) {
    haptics.tick();
    onChange(day);
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => showChosen(false)}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((day) => (
        <Touchable
          key={day}
          role="tab"
          aria-label={formatLongDate(day)}
          aria-selected={day === date}
          onPress={() => choose(day)}
          style={[styles.day, day === today && styles.today, day === date && styles.chosen]}
        >
          <Text
            variant="tiny"
            color={day === date ? 'secondaryOnNavy' : 'secondary'}
            maxFontSizeMultiplier={1.4}
          >
            {formatShortWeekday(day)}
          </Text>
          <Text variant="strong" color={day === date ? 'onNavy' : 'navy'} maxFontSizeMultiplier={1.4}>
            {Number(day.slice(8))}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.margin },
  days: { gap: dayGap, paddingHorizontal: space.margin },
  day: {
    width: dayWidth,
    alignItems: 'center',
    paddingVertical: space.small,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  today: { borderColor: colors.navy },
  chosen: { borderColor: colors.navy, backgroundColor: colors.navy },
});
