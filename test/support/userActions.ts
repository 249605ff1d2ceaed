import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Long enough for a request to resolve and for a sheet to open or close. */
const ACTION_DURATION_MS = 500;

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(ACTION_DURATION_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
