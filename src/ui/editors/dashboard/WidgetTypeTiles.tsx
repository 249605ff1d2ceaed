import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Gauge from 'lucide-react-native/icons/gauge';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDGET_TYPE_LABELS } from '../../../app/dashboard/widgetForm';
import type { WidgetType } from '../../../protocol/generated';
import { AppText, Icon, Tile, type IconComponent } from '../../components';
import { spacing } from '../../theme';

const WIDGET_ICONS: Readonly<Record<WidgetType, IconComponent>> = {
  kpi: Gauge,
  lamp: CircleDot,
  sparkline: ChartLine,
  flow: Workflow,
};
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
