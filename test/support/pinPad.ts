import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export const TEST_PIN = '402817';

export async function enterPin(pin = TEST_PIN): Promise<void> {
  const keys = new Map([...new Set(pin)].map((digit) => [digit, screen.getByLabelText(digit)]));
  for (const digit of pin) fireEvent.press(keys.get(digit) ?? screen.root);
  await advanceTime(50);
}
