import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useServerTime, useSite } from '../../../app';
import { formatDateTime, getTimeZoneNote, MINUTE_MS } from '../../../app/formatting';
import { DRIVER_PROFILES } from '../../../app/plant/driverProfiles';
import { useDeviceStatus } from '../../../app/plant/useDeviceStatus';
import type { Device } from '../../../protocol/generated';
import { AppText, Icon, Row, RowGroup, ValueRow } from '../../components';
import { iconSizes } from '../../theme';

const STATUS_COLORS = { online: 'running', offline: 'criticalText', unknown: 'secondary' } as const;

export function DeviceStatusRows({ device }: { readonly device: Device }): ReactElement {
  const { status, summary, cause } = useDeviceStatus(device);
  const { timezone } = useSite();
  const nowMs = useServerTime(MINUTE_MS);
  const profile = DRIVER_PROFILES[device.driver];
  const { lastSeen, isEncrypted } = device;
  const lastSeenText =
    lastSeen === null
      ? 'Never'
      : [formatDateTime(lastSeen, timezone, nowMs), getTimeZoneNote(lastSeen, timezone)]
          .filter(Boolean)
          .join(' ');

  return (
    <>
      <RowGroup>
        <ValueRow label="Status" hasWideValue value={summary} valueColor={STATUS_COLORS[status]} />
        {cause !== undefined && (
          <Row>
            <AppText variant="label">Last error</AppText>
            <AppText selectable>{cause}</AppText>
          </Row>
        )}
        <ValueRow label="Last seen" value={status === 'online' ? 'Now' : lastSeenText} />
      </RowGroup>
      <RowGroup
        title="Connection"
        note={
          isEncrypted
            ? undefined
            : 'Anyone on the network between the server and this device can read and alter its traffic. Keep both on a protected plant network.'
        }
      >
        <ValueRow label="Protocol" value={profile.label} />
        <ValueRow label={profile.address.label} hasWideValue value={device.address} />
        <ValueRow
          label="Link"
          value={isEncrypted ? 'Encrypted' : 'Not encrypted'}
          trailing={
            <Icon
              icon={isEncrypted ? Lock : LockOpen}
              color={isEncrypted ? 'running' : 'secondary'}
              size={iconSizes.small}
            />
          }
        />
        {profile.hasCredentials && (
          <ValueRow label="Sign-in" value={device.hasCredentials ? 'Saved' : 'None'} />
        )}
      </RowGroup>
    </>
  );
}
