import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDGET_TYPE_LABELS } from '../../../app/dashboard/widgetForm';
import type { WidgetType } from '../../../protocol/generated';
import { AppText, Icon, Tile } from '../../components';
import { spacing } from '../../theme';
import { WIDGET_ICONS } from './widgetIcons';

const WIDGET_TYPES: readonly WidgetType[] = ['kpi', 'lamp', 'sparkline', 'flow'];

interface WidgetTypeTilesProps {
  readonly onSelect: (type: WidgetType) => void;
  readonly isDisabled: boolean;
}

export function WidgetTypeTiles({ onSelect, isDisabled }: WidgetTypeTilesProps): ReactElement {
  return (
    <View style={styles.grid}>
      {WIDGET_TYPES.map((type) => (
        <Tile
          key={type}
          onPress={() => onSelect(type)}
          isDisabled={isDisabled}
          style={styles.tile}
          contentStyle={styles.content}
        >
          <Icon icon={WIDGET_ICONS[type]} color="actionText" size={28} />
          <AppText variant="bodyMedium" align="center">
            {WIDGET_TYPE_LABELS[type]}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm + 2 },
  tile: { flexGrow: 1, flexBasis: '40%' },
  content: { minHeight: 86, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
