import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../app';
import { usePushStatus } from '../../app/notifications/notificationHooks';
import { Banner } from '../components';

/** Renders nothing unless the user has declined notifications. */
export function NotificationHint({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { notifications } = useServices().adapters;
  if (usePushStatus() !== 'declined') return null;
  return (
    <Banner
      tone="neutral"
      icon={BellOff}
      message="Notifications are off. You may miss alarms."
      action={{
        label: 'Turn on',
        accessibilityLabel: 'Turn on in system settings',
        onPress: notifications.openSystemSettings,
      }}
      style={style}
    />
  );
}
