import type { ReactElement } from 'react';
import { useConnection, useDevice, useSection } from '../../../app';
import { DRIVER_PROFILES } from '../../../app/plant/driverProfiles';
import { RecentAlarms } from '../../alarms/RecentAlarms';
import { PageFrame, RowGroup, TextLink, ValueRow } from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { UnavailablePage } from '../../editors/plant/UnavailablePage';
import type { RootScreenProps } from '../../navigation/routes';
import { DeviceStatusRows } from './DeviceStatusRows';
import { DeviceTagActions } from './DeviceTagActions';
import { GatewayKeyRows } from './GatewayKeyRows';
import { TrustCertificateButton } from './TrustCertificateButton';

export function DeviceDetailScreen({ navigation, route }: RootScreenProps<'DeviceDetail'>): ReactElement {
  const { siteId, deviceId } = route.params;
  const device = useDevice(deviceId);
  const section = useSection(device?.sectionId);
  const { isOnline } = useConnection();
  if (!device) return <UnavailablePage objectName="Device" cause="missing" />;

  const { canConfigure } = device.permissions;
  const openEditor = (): void =>
    navigation.navigate('DeviceEditor', { siteId, sectionId: device.sectionId, deviceId });
  return (
    <PageFrame
      title={device.name}
      subtitle={section?.name}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      actions={
        canConfigure && (
          <TextLink
            label="Edit"
            accessibilityLabel="Edit device"
            isDisabled={!isOnline}
            onPress={openEditor}
          />
        )
      }
    >
      {canConfigure && device.untrustedFingerprint !== null && (
        <TrustCertificateButton device={device} fingerprint={device.untrustedFingerprint} />
      )}
      <DeviceStatusRows device={device} />
      <RecentAlarms deviceId={deviceId} />
      {canConfigure && DRIVER_PROFILES[device.driver].hasGatewayKey && <GatewayKeyRows deviceId={deviceId} />}
      <DeviceTagActions device={device} />
      <RowGroup title="Alarm">
        <ValueRow
          label="Offline alarm"
          onPress={() => navigation.navigate('CommunicationRule', { siteId, deviceId })}
        />
      </RowGroup>
    </PageFrame>
  );
}
