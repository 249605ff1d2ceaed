import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { BiometricMethod, BiometricResult, BiometricsAdapter } from '../PlatformAdapters';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel', 'user_fallback'];

async function getEnrolledMethod(): Promise<BiometricMethod | null> {
  if (!(await LocalAuthentication.isEnrolledAsync())) return null;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  if (types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)) {
    return { kind: 'fingerprint', name: Platform.OS === 'ios' ? 'Touch ID' : 'fingerprint' };
  }
  return { kind: 'face', name: Platform.OS === 'ios' ? 'Face ID' : 'face unlock' };
}

async function authenticateUser(promptMessage: string): Promise<BiometricResult> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    cancelLabel: 'Use PIN',
    // The passcode of a shared phone is not personal, so the only fallback is the app's own PIN.
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  if (result.success) return 'passed';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export const biometrics: BiometricsAdapter = {
  getEnrolledMethod: () => getEnrolledMethod().catch(() => null),
  authenticateUser: (prompt) => authenticateUser(prompt).catch(() => 'failed'),
};
