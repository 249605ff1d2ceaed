import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SEVERITY_LABELS } from '../../../app/formatting';
import { severityColors, type ColorName, type Severity } from '../../theme';
import { Icon, type IconComponent } from '../basics/Icon';

export const SEVERITY_ICONS: Readonly<Record<Severity, IconComponent>> = {
  info: Info,
  warning: TriangleAlert,
  critical: OctagonAlert,
};

interface SeverityIconProps {
  readonly severity: Severity;
  /** Overrides the severity's colour; `secondary` for an acknowledged or cleared alarm. */
  readonly color?: ColorName;
  readonly size?: number;
}

export function SeverityIcon({
  severity,
  color = severityColors[severity].text,
  size,
}: SeverityIconProps): ReactElement {
  return (
    <View role="img" aria-label={SEVERITY_LABELS[severity]}>
      <Icon icon={SEVERITY_ICONS[severity]} color={color} size={size} />
    </View>
  );
}
