import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../app';
import { DRIVER_PROFILES } from '../../../app/plant/driverProfiles';
import { useDeviceStatus } from '../../../app/plant/useDeviceStatus';
import type { Device } from '../../../protocol/generated';
import { AppText, Badge, Icon, StatusLine, Touchable } from '../../components';
import { useRootNavigation } from '../../navigation/routes';
import { metrics, spacing } from '../../theme';
import { CHEVRON_SIZE, TREE_INDENT } from './treeMetrics';

interface DeviceRowProps {
  readonly device: Device;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
  /** Replaces the link to the device's screen. */
  readonly moveButtons?: ReactNode;
}

export function DeviceRow({ device, isExpanded, onToggle, moveButtons }: DeviceRowProps): ReactElement {
  const navigation = useRootNavigation();
  const { status, summary, cause } = useDeviceStatus(useDevice(device.id) ?? device);
  const protocol = DRIVER_PROFILES[device.driver].label;
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          feedback="highlight"
          aria-label={`${device.name}, ${summary}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={CHEVRON_SIZE} />
          <View style={styles.labels}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {device.name}
            </AppText>
            <StatusLine status={status} text={summary} numberOfLines={2} />
          </View>
        </Touchable>
        {moveButtons ?? (
          <Touchable
            feedback="highlight"
            aria-label={`Details of ${device.name}, ${protocol}`}
            onPress={() =>
              navigation.navigate('DeviceDetail', { siteId: device.siteId, deviceId: device.id })
            }
            style={styles.details}
          >
            <Badge label={protocol} />
            <Icon icon={Info} size={CHEVRON_SIZE} />
          </Touchable>
        )}
      </View>
      {cause !== undefined && (
        <AppText variant="caption" numberOfLines={2} style={styles.cause}>
          {cause}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: metrics.touchTarget, flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: TREE_INDENT - CHEVRON_SIZE - spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: 6,
  },
  labels: { flex: 1 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  cause: {
    paddingLeft: TREE_INDENT,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
    marginTop: -spacing.xs,
  },
});
