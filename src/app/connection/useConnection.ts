import { useStore } from 'zustand';
import { useSiteState } from '../site/siteHooks';
import { useServices } from '../useServices';

export interface Connection {
  /** The socket is live and the open site is current. Every control and edit requires it. */
  readonly isOnline: boolean;
  /** The link is known to be down. Both flags are false while the app is connecting. */
  readonly isOffline: boolean;
  /** While false, the server delays alarms and refuses commands. */
  readonly isDatabaseAvailable: boolean;
}

export function useConnection(): Connection {
  const { store } = useServices().connection;
  const status = useStore(store, (state) => state.status);
  const isDatabaseAvailable = useStore(store, (state) => state.isDatabaseAvailable);
  const isSiteCurrent = useSiteState(
    (state) => state.isSynchronized || state.siteId === null || state.isNotFound,
  );
  return {
    isOnline: status === 'online' && isSiteCurrent,
    isOffline: status === 'offline',
    isDatabaseAvailable,
  };
}
