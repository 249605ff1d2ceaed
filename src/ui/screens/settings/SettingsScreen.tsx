import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useConnection, useCurrentUser, useServices } from '../../../app';
import { useNotificationSettings } from '../../../app/settings/notificationSettings';
import { formatServerAddress } from '../../../config/serverAddress';
import { getErrorMessage } from '../../../protocol/apiErrors';
import {
  ConfirmationSheet,
  MessageView,
  PageFrame,
  Row,
  RowGroup,
  Skeleton,
  useDisclosure,
  ValueRow,
} from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { NotificationHint } from '../../notifications/NotificationHint';
import { NotificationRows } from './NotificationRows';
import { PinRows } from './PinRows';
import { QuietHoursRows } from './QuietHoursRows';

function NotificationGroups(): ReactElement {
  const { data: settings, error, refetch } = useNotificationSettings();
  const { isOffline } = useConnection();
  if (settings) {
    return (
      <>
        <NotificationRows settings={settings} />
        <QuietHoursRows stored={settings.quietHours} />
      </>
    );
  }
  if (!isOffline && !error) return <Skeleton count={2} />;
  return (
    <RowGroup title="Notifications">
      <Row isPadded={false}>
        {isOffline ? (
          <MessageView isCompact kind="offline" />
        ) : (
          <MessageView
            isCompact
            kind="error"
            message={getErrorMessage(error)}
            onRetry={() => void refetch()}
          />
        )}
      </Row>
    </RowGroup>
  );
}

function SignOutRow(): ReactElement {
  const { session } = useServices();
  const { isOffline } = useConnection();
  const sheet = useDisclosure();
  return (
    <RowGroup>
      <ValueRow
        label="Sign out"
        labelColor="criticalText"
        icon={LogOut}
        hasChevron={false}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={sheet.isOpen}
        title="Sign out?"
        message={
          isOffline
            ? 'The saved values are erased. Because you’re offline, your alarm notifications may keep arriving on this phone.'
            : 'This phone stops receiving your alarms, and the saved values are erased.'
        }
        confirmLabel="Sign out"
        onConfirm={() => void session.signOut()}
        onCancel={sheet.close}
      />
    </RowGroup>
  );
}

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { adapters, session } = useServices();
  const { isOnline } = useConnection();
  const user = useCurrentUser();
  return (
    <PageFrame title="Settings" onBack={() => navigation.goBack()} banner={<OfflineBanner />}>
      <NotificationHint />
      <RowGroup title="Account">
        <ValueRow icon={CircleUser} label={user.displayName} description={user.email} />
        <ValueRow
          label="Change password"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {user.organizationRole === 'administrator' && (
          <ValueRow label="Organisation roles" onPress={() => navigation.navigate('OrganizationRoles')} />
        )}
      </RowGroup>
      <NotificationGroups />
      <PinRows />
      <RowGroup title="About">
        <ValueRow label="Server" description={formatServerAddress(session.getServerAddress())} />
        <ValueRow label="App version" value={adapters.appVersion} />
      </RowGroup>
      <SignOutRow />
    </PageFrame>
  );
}
