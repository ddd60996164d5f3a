import { screen, userEvent } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

const TRANSITION_DURATION_MS = 300;

/** Presses the button with the accessible name `name`, then finishes the transitions that it started. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(TRANSITION_DURATION_MS);
}
