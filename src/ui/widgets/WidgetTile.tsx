import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeTagDisplay } from '../../app/dashboard/tagDisplay';
import { useTagDisplay } from '../../app/dashboard/useTagDisplays';
import { AppText, Tile } from '../components';
import { severityColors } from '../theme';
import { FlowWidget } from './flow/FlowWidget';
import { KpiContent, LampContent, SparklineContent } from './TagWidgets';
import type { WidgetProps } from './widgetProps';
import { WidgetTitle } from './WidgetTitle';

const CONTENT_COMPONENTS = { kpi: KpiContent, lamp: LampContent, sparkline: SparklineContent } as const;

function TagWidget({
  widget,
  type,
  onOpenTag,
  contentStyle,
}: WidgetProps & { readonly type: keyof typeof CONTENT_COMPONENTS }): ReactElement {
  const display = useTagDisplay(widget.tagIds[0]);
  if (!display) {
    return (
      <Tile style={styles.tile} contentStyle={contentStyle}>
        <WidgetTitle title={widget.title} />
        <AppText variant="detail">This tag is no longer available.</AppText>
      </Tile>
    );
  }
  const Content = CONTENT_COMPONENTS[type];
  return (
    <Tile
      accessibilityLabel={describeTagDisplay(widget.title, display)}
      outlineColor={display.alarm && severityColors[display.alarm.severity].text}
      onPress={onOpenTag && (() => onOpenTag(display.tag.id))}
      style={styles.tile}
      contentStyle={contentStyle}
    >
      <Content title={widget.title} display={display} />
    </Tile>
  );
}

/** Subscribes to its own tags, so that a reading re-renders this tile and nothing above it. */
export const WidgetTile = memo(function WidgetTile(props: WidgetProps): ReactElement {
  const { type } = props.widget;
  return type === 'flow' ? <FlowWidget {...props} /> : <TagWidget {...props} type={type} />;
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
