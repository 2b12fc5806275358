import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { password } from '../../../../dev/testing/fixtures';

/** Waits until the control is there and enabled, and presses it. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const waitUntilGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function signIn(email, typedPassword = password) {
  await type('Email', email);
  await type('Password', typedPassword);
  await tap('Sign in');
}

export async function saveForm() {
  await tap('Save');
  await screen.findByText('Saved');
}

/** Reorders a row as a screen reader does. */
export async function moveUp(name) {
  const handle = await screen.findByLabelText(`Reorder ${name}`);
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
}
