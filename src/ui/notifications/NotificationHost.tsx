import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app';
import { useAlarmPolling } from '../../app/notifications/notificationHooks';
import type { NotificationTarget } from '../../app/notifications/NotificationInbox';
import { showToast } from '../components';
import { useRootNavigation, type RootStackParamList } from '../navigation/routes';

function getTargetRoute({ siteId, deviceId, tagId }: NotificationTarget): {
  name: keyof RootStackParamList;
  params: object;
} {
  if (tagId) return { name: 'TagDetail', params: { siteId, tagId } };
  if (deviceId) return { name: 'DeviceDetail', params: { siteId, deviceId } };
  return { name: 'Site', params: { siteId, screen: 'Alarms' } };
}

/** Mounted while a user is signed in. Opens what a tapped notification is about, and shows in-app notices. */
export function NotificationHost(): null {
  const { notificationInbox, siteCache } = useServices();
  const { store } = notificationInbox;
  const navigation = useRootNavigation();
  const { tappedTarget, inAppNotice } = useStore(store);
  useAlarmPolling();

  useEffect(() => {
    if (!tappedTarget) return;
    store.setState({ tappedTarget: null });
    const { siteId } = tappedTarget;
    const route = getTargetRoute(tappedTarget);
    const isTabs = route.name === 'Site';
    if (siteId === siteCache.store.getState().siteId) {
      navigation.dispatch(CommonActions.navigate(route.name, route.params, { pop: isTabs }));
    } else {
      // Opening another site unmounts this one's screens. Removing them lets an edited form ask first.
      const siteRoutes = isTabs ? [route] : [{ name: 'Site', params: { siteId } }, route];
      navigation.dispatch(CommonActions.reset({ routes: [{ name: 'SitePicker' }, ...siteRoutes] }));
    }
  }, [navigation, siteCache, store, tappedTarget]);

  useEffect(() => {
    if (!inAppNotice) return;
    store.setState({ inAppNotice: null });
    showToast(inAppNotice.text, 'error');
  }, [inAppNotice, store]);

  return null;
}
