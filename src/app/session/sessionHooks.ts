import { useStore } from 'zustand';
import type { User } from '../../protocol/generated';
import { useServices } from '../useServices';
import type { SessionStoreState } from './SessionManager';

export function useSessionState<Selection>(select: (state: SessionStoreState) => Selection): Selection {
  return useStore(useServices().session.store, select);
}

/** Only for screens behind Sign-in. */
export function useCurrentUser(): User {
  const user = useSessionState((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}
