import type { WallTime } from '@mohur/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { i18n } from '../../i18n';

export interface WallClockPickerProps {
  mode: 'date' | 'time';
  value: WallTime;
  onPick: (value: WallTime) => void;
  onClose: () => void;
}

// The pickers run in UTC, where every wall time exists, so the phone's own zone plays no part.
const timeZoneName = 'UTC';
const toDate = (wallTime: WallTime) => new Date(`${wallTime}:00Z`);
const toWallTime = (date: Date): WallTime => date.toISOString().slice(0, 16);

const monday = 1;

function AndroidDialog({ mode, value, onPick, onClose }: WallClockPickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName,
      is24Hour: true,
      value: toDate(value),
      firstDayOfWeek: monday,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, date) {
        onClose();
        onPick(toWallTime(date));
      },
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosWheel({ mode, value, onPick }: WallClockPickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      themeVariant="light"
      timeZoneName={timeZoneName}
      locale={i18n.language === 'az' ? 'az-AZ' : 'en-GB'}
      value={toDate(value)}
      onValueChange={(_event, date) => onPick(toWallTime(date))}
      style={styles.wheel}
    />
  );
}

/** Shown while it's mounted: a dialog on Android, and on iOS a wheel in place, which needs no second modal. */
export function WallClockPicker(props: WallClockPickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosWheel {...props} />;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
