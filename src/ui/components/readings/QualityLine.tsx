import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAge } from '../../../app/formatting';
import { formatLiveQuality, type LiveValue } from '../../../app/live/liveValue';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';

interface QualityLineProps {
  readonly reading: Pick<LiveValue, 'quality' | 'isStale' | 'ageMs'> | null;
  /** Shown when `reading` is null. */
  readonly emptyText?: string;
}

/** "Good · 1 s ago", with a clock when stale and a warning icon when bad. */
export function QualityLine({ reading, emptyText = 'No reading yet' }: QualityLineProps): ReactElement {
  return (
    <View style={styles.line}>
      {reading?.quality === 'stale' && <Icon icon={Clock} size={13} />}
      {reading?.quality === 'bad' && <Icon icon={TriangleAlert} color="warning" size={13} />}
      <AppText variant="caption" style={styles.text}>
        {reading ? `${formatLiveQuality(reading)} · ${formatAge(reading.ageMs)}` : emptyText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
