import { fireEvent, screen } from '@testing-library/react-native';
import FormData from 'form-data';
import { View } from 'react-native';
import { tap } from './gestures';

export const FakeClockPicker = (props) => <View testID="clock-picker" {...props} />;

/** Opens the picker behind a button such as "Start: date", and picks `2027-03-10` or `19:00`. */
export async function pickOnClock(button, picked) {
  await tap(button);
  const picker = await screen.findByTestId('clock-picker');
  const [date, time] = picker.props.value.split('T');
  fireEvent(picker, 'pick', picker.props.mode === 'date' ? `${picked}T${time}` : `${date}T${picked}`);
  fireEvent(picker, 'close');
}

/** What a fake picker hands to the app. */
export function pickedFile(name, type, bytes) {
  function toForm() {
    const form = new FormData();
    form.append('file', bytes, { filename: name, contentType: type });
    return form;
  }
  return { name, type, size: bytes.length, toForm };
}
