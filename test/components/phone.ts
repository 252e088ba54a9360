import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Sends the app to the `background`, or makes it `active` again. */
export const setAppState = (state) => act(async () => AppState.change(state));

/** A test of what only one system has. */
export const testOn = (system) => (Platform.OS === system ? test : () => undefined);
