import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app';
import { useAlarmPolling } from '../../app/notifications/notificationHooks';
import { showToast } from '../components';
import { useRootNavigation } from '../navigation/routes';

/** Mounted while a user is signed in. Opens what a tapped notification is about, and shows in-app notices. */
export function NotificationHost(): null {
  const { store } = useServices().notificationInbox;
  const navigation = useRootNavigation();
  const { tappedTarget, inAppNotice } = useStore(store);
  useAlarmPolling();

  useEffect(() => {
    if (!tappedTarget) return;
    const { siteId, deviceId, tagId } = tappedTarget;
    store.setState({ tappedTarget: null });
    if (tagId) navigation.navigate('TagDetail', { siteId, tagId });
    else if (deviceId) navigation.navigate('DeviceDetail', { siteId, deviceId });
    else navigation.navigate('Site', { siteId, screen: 'Alarms' }, { pop: true });
  }, [navigation, store, tappedTarget]);

  useEffect(() => {
    if (!inAppNotice) return;
    store.setState({ inAppNotice: null });
    showToast(inAppNotice.text, 'error');
  }, [inAppNotice, store]);

  return null;
}
