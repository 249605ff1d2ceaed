import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection, useSite } from '../../../app';
import type { Section } from '../../../protocol/generated';
import { AppText, Icon, TextLink, Touchable } from '../../components';
import { useRootNavigation } from '../../navigation/routes';
import { iconSizes, metrics, spacing } from '../../theme';

interface SectionHeadingProps {
  readonly section: Section;
  /** Replaces the usual actions. */
  readonly moveButtons?: ReactNode;
}

export function SectionHeading({ section, moveButtons }: SectionHeadingProps): ReactElement {
  const { id: sectionId, siteId, name, permissions } = section;
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const canEdit = useSite().permissions.canConfigure && permissions.canConfigure && !moveButtons;
  return (
    <View style={styles.heading}>
      <View style={styles.titleArea}>
        <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
          {name}
        </AppText>
        {canEdit && (
          <Touchable
            aria-label={`Edit section ${name}`}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('SectionEditor', { siteId, sectionId })}
            style={styles.editButton}
          >
            <Icon icon={Pencil} size={iconSizes.small} />
          </Touchable>
        )}
      </View>
      {moveButtons ??
        (permissions.canConfigure && (
          <TextLink
            label="Add device"
            accessibilityLabel={`Add device to ${name}`}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('DeviceEditor', { siteId, sectionId })}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  titleArea: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  editButton: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
});
