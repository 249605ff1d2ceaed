import * as LocalAuthentication from 'expo-local-authentication';
import { biometrics } from '../../../src/platform/phone/biometrics';

jest.mock('expo-local-authentication');

const library = jest.mocked(LocalAuthentication);

test('has no method while nothing is enrolled', async () => {
  library.isEnrolledAsync.mockResolvedValue(false);

  expect(await biometrics.getEnrolledMethod()).toBeNull();
});

test('names facial recognition Face ID on iOS', async () => {
  library.isEnrolledAsync.mockResolvedValue(true);
  library.supportedAuthenticationTypesAsync.mockResolvedValue([
    library.AuthenticationType.FACIAL_RECOGNITION,
  ]);

  expect(await biometrics.getEnrolledMethod()).toEqual({ kind: 'face', name: 'Face ID' });
});

test('does not accept the phone’s passcode', async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticateUser('Start pump');

  expect(library.authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: 'Start pump', disableDeviceFallback: true }),
  );
});

test.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
] as const)('reports %j as %s', async (result, expected) => {
  library.authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticateUser('Start pump')).toBe(expected);
});

test('reports an exception as failed', async () => {
  library.authenticateAsync.mockRejectedValue(new Error('no activity'));

  expect(await biometrics.authenticateUser('Start pump')).toBe('failed');
});
