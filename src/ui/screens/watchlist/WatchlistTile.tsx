import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice, useSection } from '../../../app';
import { describeTagDisplay } from '../../../app/dashboard/tagDisplay';
import { useTagDisplay } from '../../../app/dashboard/useTagDisplays';
import { formatTagValue } from '../../../app/formatting';
import { AppText, Tile, ValueWithUnit } from '../../components';
import { TagAlarmBadge, TagQualityLine, TagRangeBar } from '../../tags/TagIndicators';
import { TagLamp } from '../../tags/TagLamp';
import { WatchlistButton } from '../../tags/WatchlistButton';
import { metrics, severityColors, spacing } from '../../theme';

interface WatchlistTileProps {
  readonly tagId: string;
  readonly onOpenTag: (tagId: string) => void;
}

export const WatchlistTile = memo(function WatchlistTile({
  tagId,
  onOpenTag,
}: WatchlistTileProps): ReactElement | null {
  const display = useTagDisplay(tagId);
  const section = useSection(display?.tag.sectionId);
  const device = useDevice(display?.tag.deviceId);
  if (!display) return null;

  const { tag, reading, isCurrent, alarm } = display;
  const valueText = formatTagValue(tag, reading?.value);
  const valueColor = isCurrent ? 'text' : 'secondary';
  return (
    <View style={styles.container}>
      <Tile
        accessibilityLabel={describeTagDisplay(tag.name, display)}
        outlineColor={alarm && severityColors[alarm.severity].text}
        onPress={() => onOpenTag(tagId)}
        contentStyle={styles.content}
      >
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {tag.name}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {section && device ? `${section.name} › ${device.name}` : ' '}
          </AppText>
        </View>
        <View style={styles.valueRow}>
          {tag.dataType === 'bool' ? (
            <TagLamp display={display} />
          ) : (
            <ValueWithUnit value={valueText} unit={tag.unit} color={valueColor} />
          )}
          <TagAlarmBadge alarm={alarm} />
        </View>
        <TagRangeBar display={display} />
        <TagQualityLine display={display} />
      </Tile>
      <View style={styles.star}>
        <WatchlistButton tagId={tagId} tagName={tag.name} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm + 2 },
  content: { gap: 2 },
  names: { paddingRight: metrics.touchTarget - spacing.sm },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  star: { position: 'absolute', top: 0, right: 0 },
});
