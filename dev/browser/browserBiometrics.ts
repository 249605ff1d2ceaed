import type { BiometricsAdapter } from '../../src/platform/PlatformAdapters';

/** The browser's own confirmation dialog stands in for the face scan. */
export const browserBiometrics: BiometricsAdapter = {
  getEnrolledMethod: () => Promise.resolve({ kind: 'face', name: 'Face ID' }),
  authenticateUser: (prompt) =>
    Promise.resolve(window.confirm(`Simulated Face ID\n${prompt}`) ? 'passed' : 'cancelled'),
};
