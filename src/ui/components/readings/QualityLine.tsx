import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAge, QUALITY_LABELS } from '../../../app/formatting';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';

interface QualityLineProps {
  /** Null when the tag has no reading. */
  readonly quality: keyof typeof QUALITY_LABELS | null;
  readonly ageMs: number | null;
  /** Shown when `quality` is null. */
  readonly emptyText?: string;
}

/** "Good · 1 s ago", with a clock when stale and a warning icon when bad. */
export function QualityLine({
  quality,
  ageMs,
  emptyText = 'No reading yet',
}: QualityLineProps): ReactElement {
  const ageSuffix = ageMs === null ? '' : ` · ${formatAge(ageMs)}`;
  return (
    <View style={styles.line}>
      {quality === 'stale' && <Icon icon={Clock} size={13} />}
      {quality === 'bad' && <Icon icon={TriangleAlert} color="warning" size={13} />}
      <AppText variant="caption" style={styles.text}>
        {quality === null ? emptyText : QUALITY_LABELS[quality] + ageSuffix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
