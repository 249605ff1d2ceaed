import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Gauge from 'lucide-react-native/icons/gauge';
import Workflow from 'lucide-react-native/icons/workflow';

import type { WidgetType } from '../../../protocol/generated';
import type { IconComponent } from '../../components';

export const WIDGET_ICONS: Readonly<Record<WidgetType, IconComponent>> = {
  kpi: Gauge,
  lamp: CircleDot,
  sparkline: ChartLine,
  flow: Workflow,
};
