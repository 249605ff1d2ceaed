import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeTagDisplay } from '../../../app/dashboard/tagDisplay';
import { useTagDisplay } from '../../../app/dashboard/useTagDisplays';
import { formatTagValueWithUnit } from '../../../app/formatting';
import { AppText, Icon, Touchable } from '../../components';
import { TagAlarmBadge, TagQualityLine } from '../../tags/TagIndicators';
import { useOpenTag } from '../../tags/useOpenTag';
import { metrics, spacing } from '../../theme';
import { CHEVRON_SIZE, TREE_INDENT } from './treeMetrics';

/** Subscribes to its own tag, so that a reading renders this row only. */
export const TagRow = memo(function TagRow({ tagId }: { readonly tagId: string }): ReactElement | null {
  const display = useTagDisplay(tagId);
  const openTag = useOpenTag();
  if (!display) return null;
  const { tag, reading, isCurrent, alarm } = display;
  return (
    <Touchable
      feedback="highlight"
      aria-label={describeTagDisplay(tag.name, display)}
      onPress={() => openTag(tagId)}
      style={[styles.row, styles.paddedEnd]}
    >
      <View style={styles.content}>
        <View style={styles.name}>
          <AppText numberOfLines={2}>{tag.name}</AppText>
          {reading?.quality !== 'good' && <TagQualityLine display={display} />}
        </View>
        <View style={styles.reading}>
          <TagAlarmBadge alarm={alarm} />
          <AppText
            variant="bodyStrong"
            color={isCurrent ? 'text' : 'secondary'}
            align="right"
            style={styles.value}
          >
            {formatTagValueWithUnit(tag, reading?.value)}
          </AppText>
        </View>
      </View>
      <Icon icon={ChevronRight} size={CHEVRON_SIZE} />
    </Touchable>
  );
});

/** With less room, the buttons move below the label. */
const MIN_LABEL_WIDTH = 96;

/** A row at the tags' indentation that is not itself pressable. */
export function IndentedRow({
  label,
  isMuted = false,
  children,
}: {
  readonly label: string;
  readonly isMuted?: boolean;
  readonly children?: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <View style={[styles.labels, { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText color={isMuted ? 'secondary' : 'text'} numberOfLines={2}>
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: TREE_INDENT,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  paddedEnd: { paddingRight: spacing.md },
  labels: { flex: 1, paddingVertical: 6 },
  // A long value moves below the name, so that neither breaks.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingVertical: 6,
  },
  name: { flexGrow: 1, flexBasis: '45%' },
  reading: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
});
