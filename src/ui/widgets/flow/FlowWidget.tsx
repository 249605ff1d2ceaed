import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { computeStageStates } from '../../../app/dashboard/flowState';
import { findWorstReading, type TagDisplay } from '../../../app/dashboard/tagDisplay';
import { useTagDisplays } from '../../../app/dashboard/useTagDisplays';
import type { FlowStage } from '../../../protocol/generated';
import { QualityLine, Tile, useMeasuredWidth } from '../../components';
import { colors, spacing } from '../../theme';
import type { WidgetProps } from '../widgetProps';
import { WidgetTitle } from '../WidgetTitle';
import { CAPTION_HEIGHT, computeFlowLayout, MAX_FONT_SCALE, type FlowLayout } from './flowLayout';
import { createPipes } from './flowPipes';
import { FlowSymbolView } from './FlowSymbolView';

/** The screen's and the tile's horizontal padding: the estimate that is used until the diagram is measured. */
const ESTIMATED_HORIZONTAL_PADDING = 50;

interface FlowPipesProps {
  readonly layout: FlowLayout;
  readonly stages: readonly FlowStage[];
  readonly displaysByTagId: ReadonlyMap<string, TagDisplay>;
}

function FlowPipes({ layout, stages, displaysByTagId }: FlowPipesProps): ReactElement {
  const getCurrentValue = (tagId: string): number | boolean | null => {
    const display = displaysByTagId.get(tagId);
    return display?.isCurrent ? (display.reading?.value ?? null) : null;
  };
  const states = computeStageStates(
    stages.map(({ symbols }) =>
      symbols.map(({ shape, tagId }) => ({ shape, value: getCurrentValue(tagId) })),
    ),
  );
  const pipes = createPipes(layout, states);
  return (
    <View aria-hidden>
      <Svg width={layout.width} height={layout.height}>
        {[false, true].map((hasFlow) => {
          const path = pipes.flatMap((pipe) => (pipe.hasFlow === hasFlow ? pipe.path : [])).join('');
          return path === '' ? null : (
            <Path
              key={String(hasFlow)}
              d={path}
              stroke={hasFlow ? colors.running : colors.outline}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          );
        })}
      </Svg>
    </View>
  );
}

export function FlowWidget({ widget, onOpenTag, contentStyle }: WidgetProps): ReactElement {
  const dimensions = useWindowDimensions();
  const { width: measuredWidth, onLayout } = useMeasuredWidth();
  const width = measuredWidth || dimensions.width - ESTIMATED_HORIZONTAL_PADDING;
  const fontScale = Math.min(Math.max(1, dimensions.fontScale), MAX_FONT_SCALE);
  const stages = useMemo(() => widget.stages ?? [], [widget.stages]);
  const layout = useMemo(() => computeFlowLayout(stages, width, fontScale), [stages, width, fontScale]);

  const displays = useTagDisplays(widget.tagIds).filter((display) => display !== undefined);
  const displaysByTagId = new Map(displays.map((display) => [display.tag.id, display]));
  const readings = displays.flatMap(({ reading }) => reading ?? []);
  const worstReading = findWorstReading(readings);
  // "Good" would misdescribe a diagram in which a symbol has no reading.
  const isIncomplete = worstReading?.quality === 'good' && readings.length < displays.length;

  return (
    <Tile style={styles.tile} contentStyle={contentStyle}>
      <WidgetTitle title={widget.title}>
        <QualityLine
          reading={isIncomplete ? null : (worstReading ?? null)}
          emptyText={isIncomplete ? 'Some readings missing' : undefined}
        />
      </WidgetTitle>
      <View style={styles.diagram} onLayout={onLayout}>
        <FlowPipes layout={layout} stages={stages} displaysByTagId={displaysByTagId} />
        {layout.stages.map((stage, stageIndex) =>
          stages[stageIndex]?.symbols.map((symbol, laneIndex) => {
            const display = displaysByTagId.get(symbol.tagId);
            return (
              display && (
                <FlowSymbolView
                  key={`${stageIndex}.${laneIndex}`}
                  symbol={symbol}
                  display={display}
                  stage={stage}
                  laneIndex={laneIndex}
                  captionHeight={CAPTION_HEIGHT * fontScale}
                  onPress={onOpenTag && (() => onOpenTag(symbol.tagId))}
                />
              )
            );
          }),
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  // The lowest captions rarely use their second line.
  diagram: { marginBottom: -spacing.sm },
});
