import { AppState } from 'react-native';
import type { AppStateAdapter } from '../PlatformAdapters';

// iOS reports `inactive` during a Face ID prompt, which must not close the socket, so it counts as foreground.
export const appState: AppStateAdapter = {
  isForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
