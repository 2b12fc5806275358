import type { WallClockPickerProps } from '../../apps/mobile/src/lib/device/wall-clock-picker';

export function BrowserClockPicker({ mode, value, onPick }: WallClockPickerProps) {
  const [date, time] = value.split('T');
  return (
    <input
      className="clock-picker"
      type={mode}
      value={mode === 'date' ? date : time}
      onChange={({ target }) =>
        target.value && onPick(mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`)
      }
    />
  );
}
