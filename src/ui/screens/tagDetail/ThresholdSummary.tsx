import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEVELS_ASCENDING } from '../../../app/alarms/thresholdRules';
import { formatTagLimit, LEVEL_LABELS, MISSING_VALUE_TEXT } from '../../../app/formatting';
import type { Level, Tag } from '../../../protocol/generated';
import { AppText, Row, RowGroup, ValueRow } from '../../components';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';

function formatLimit(tag: Tag, level: Level): string {
  const limit = tag.thresholds.find((threshold) => threshold.level === level)?.limit;
  if (limit === undefined) return MISSING_VALUE_TEXT;
  return formatTagLimit(tag, limit);
}

export function ThresholdSummary({ tag }: { readonly tag: Tag }): ReactElement {
  const navigation = useRootNavigation();
  const openEditor = (): void =>
    navigation.navigate('ThresholdEditor', { siteId: tag.siteId, tagId: tag.id });
  if (tag.dataType === 'bool') {
    return (
      <RowGroup title="Alarm">
        <ValueRow label="Alarm rule and notifications" onPress={openEditor} />
      </RowGroup>
    );
  }
  // Everyone may open the editor, for their personal limits and notifications.
  const action = { label: 'Edit', accessibilityLabel: 'Edit thresholds', onPress: openEditor };
  return (
    <RowGroup title="Thresholds" action={action}>
      <Row style={styles.levels}>
        {LEVELS_ASCENDING.map((level) => (
          <View accessible key={level} style={styles.level}>
            <AppText variant="caption">{LEVEL_LABELS[level]}</AppText>
            <AppText variant="bodyStrong">{formatLimit(tag, level)}</AppText>
          </View>
        ))}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm + 2 },
  level: { flexGrow: 1, minWidth: '20%', alignItems: 'center' },
});
