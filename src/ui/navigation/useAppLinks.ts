import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../app';
import { parseAppLink } from '../../app/navigation/parseAppLink';
import { showToast } from '../components';
import type { RootStackParamList } from './routes';

/** Opens the screen of an emailed link. The container's own linking would reopen it after every sign-in. */
export function useAppLinks(navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>): void {
  const { adapters, session } = useServices();
  useEffect(
    () =>
      adapters.links.subscribeToUrls((url) => {
        const link = parseAppLink(url);
        if (!link || !navigationRef.isReady()) return;
        if (link.kind === 'invitation') {
          navigationRef.navigate('AcceptInvitation', { code: link.code, serverAddress: link.serverAddress });
        } else if (session.store.getState().user) {
          showToast('Sign out first to reset your password.', 'error');
        } else {
          navigationRef.navigate('PasswordReset', { code: link.code });
        }
      }),
    [adapters, session, navigationRef],
  );
}
