import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDGET_TYPE_LABELS, type WidgetFormValues } from '../../../app/dashboard/widgetForm';
import { isFullWidth } from '../../../app/dashboard/widgetLayout';
import { GroupHeading } from '../../components';
import { useIsSingleColumn } from '../../widgets/useIsSingleColumn';
import { WidgetTile } from '../../widgets/WidgetTile';

export function WidgetPreview({ type, title, tagId, stages }: WidgetFormValues): ReactElement | null {
  const isSingleColumn = useIsSingleColumn();
  const allTagIds =
    type === 'flow' ? stages.flatMap(({ symbols }) => symbols.map((symbol) => symbol.tagId)) : [tagId];
  const tagIds = [...new Set(allTagIds.filter(Boolean))];
  if (tagIds.length === 0) return null;
  return (
    <View>
      <GroupHeading title="Preview" />
      <View style={!isFullWidth({ type }, isSingleColumn) && styles.halfWidth}>
        <WidgetTile widget={{ type, title: title.trim() || WIDGET_TYPE_LABELS[type], tagIds, stages }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halfWidth: { width: '48%' },
});
