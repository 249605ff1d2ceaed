import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useConnection } from '../../../app';
import { usePushStatus } from '../../../app/notifications/notificationHooks';
import { describeChannel, useTestNotification } from '../../../app/settings/notificationSettings';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { NotificationSettings } from '../../../protocol/generated';
import { RowGroup, ValueRow } from '../../components';
import { colors } from '../../theme';

export function NotificationRows({ settings }: { readonly settings: NotificationSettings }): ReactElement {
  const { isOnline } = useConnection();
  const channel = describeChannel(settings, usePushStatus());
  const { data: result, error, isPending, mutate: sendTest } = useTestNotification();
  const failure = result?.isSent === false ? result.message : undefined;
  return (
    <RowGroup title="Notifications">
      <ValueRow
        label="Alarms reach you by"
        value={channel.name}
        valueColor={settings.channel === 'appOnly' ? 'warning' : 'secondary'}
        hint={channel.explanation}
      />
      <ValueRow
        label="Send me a test notification"
        labelColor="actionText"
        hasChevron={false}
        trailing={isPending && <ActivityIndicator aria-hidden color={colors.actionText} />}
        hint={result?.message}
        error={error ? getErrorMessage(error) : failure}
        isDisabled={!isOnline || isPending}
        onPress={() => sendTest()}
      />
    </RowGroup>
  );
}
