import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeTagDisplay, type TagDisplay } from '../../../app/dashboard/tagDisplay';
import { formatTagValue, formatTagValueWithUnit } from '../../../app/formatting';
import type { FlowSymbol } from '../../../protocol/generated';
import { AppText, Icon, SeverityIcon, Touchable } from '../../components';
import { DIGIT_WIDTH, metrics, severityColors, typography, type ColorName } from '../../theme';
import { FlowGlyph } from './FlowGlyph';
import { GLYPH_SIZE, MAX_FONT_SCALE, TANK_SIZE, type StageLayout } from './flowLayout';
import { getGlyphAppearance } from './glyphAppearance';

interface FlowSymbolViewProps {
  readonly symbol: FlowSymbol;
  readonly display: TagDisplay;
  readonly stage: StageLayout;
  readonly laneIndex: number;
  readonly captionHeight: number;
  readonly onPress?: () => void;
}

/** The longest value, with its unit, that fits inside a tank. */
const MAX_TANK_TEXT_LENGTH = 6;
const PIPE_CLEARANCE = 10;

function getValueColor({ isCurrent, alarm }: TagDisplay): ColorName {
  if (!isCurrent) return 'label';
  return alarm ? severityColors[alarm.severity].text : 'text';
}

/** A long number shrinks to `width` and its unit wraps, so that no digit is lost. */
function SymbolValue({
  display,
  width,
  color,
}: {
  readonly display: TagDisplay;
  readonly width: number;
  readonly color: ColorName;
}): ReactElement {
  const { tag, reading } = display;
  const digitCount = typeof reading?.value === 'number' ? formatTagValue(tag, reading.value).length : 1;
  const maxFontSize = width / (digitCount * DIGIT_WIDTH);
  const fontSize = Math.min(typography.captionStrong.fontSize, maxFontSize);
  return (
    <AppText
      variant="captionStrong"
      color={color}
      align="center"
      numberOfLines={typeof reading?.value === 'number' ? 2 : 1}
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, maxFontSize / fontSize)}
      style={[styles.text, { fontSize }]}
    >
      {formatTagValueWithUnit(tag, reading?.value)}
    </AppText>
  );
}

function SymbolLabel({
  label,
  lineCount,
}: {
  readonly label: string;
  readonly lineCount: number;
}): ReactElement {
  return (
    <AppText
      variant="caption"
      align="center"
      numberOfLines={lineCount}
      // Parallel machines often differ only at the end of their labels.
      ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.text}
    >
      {label}
    </AppText>
  );
}

/** Distributes the label and the value over the space above, inside and below the glyph. */
function createCaptions({
  symbol,
  display,
  stage,
  laneIndex,
}: FlowSymbolViewProps): Partial<Record<'above' | 'inside' | 'below', ReactNode>> {
  const isBetweenPipes = laneIndex > 0 && laneIndex < stage.laneYs.length - 1;
  const valueWidth = stage.width - (isBetweenPipes ? 2 * PIPE_CLEARANCE : 0);
  const value = <SymbolValue display={display} width={valueWidth} color={getValueColor(display)} />;
  const shortLabel = <SymbolLabel label={symbol.label} lineCount={1} />;
  if (stage.laneYs.length > 1) {
    const caption = (
      <View style={[styles.inlineCaption, isBetweenPipes && styles.narrowCaption]}>
        {shortLabel}
        {value}
      </View>
    );
    return laneIndex === 0 ? { above: caption } : { below: caption };
  }
  if (display.tag.dataType === 'bool')
    return {
      below: (
        <>
          {value}
          {shortLabel}
        </>
      ),
    };
  const below = <SymbolLabel label={symbol.label} lineCount={2} />;
  const fitsTank = formatTagValueWithUnit(display.tag, display.reading?.value).length <= MAX_TANK_TEXT_LENGTH;
  // An alarm colour has too little contrast on the liquid.
  return symbol.shape === 'tank' && fitsTank && !display.alarm
    ? { inside: value, below }
    : { above: value, below };
}

export function FlowSymbolView(props: FlowSymbolViewProps): ReactElement {
  const { symbol, display, stage, laneIndex, captionHeight, onPress } = props;
  const size =
    symbol.shape === 'tank' && stage.laneYs.length === 1
      ? TANK_SIZE
      : { width: GLYPH_SIZE, height: GLYPH_SIZE };
  const { above, inside, below } = createCaptions(props);
  const aboveHeight = above ? captionHeight : 0;
  const frame = {
    left: stage.centerX - stage.width / 2,
    top: (stage.laneYs[laneIndex] ?? stage.centerY) - size.height / 2 - aboveHeight,
    width: stage.width,
  };
  const content = (
    <>
      <View style={[styles.caption, styles.above, { height: aboveHeight }]}>{above}</View>
      <View style={size}>
        <FlowGlyph
          {...getGlyphAppearance(symbol.shape, display)}
          shape={symbol.shape}
          direction={stage.direction}
          size={size}
        />
        {inside ? <View style={styles.inside}>{inside}</View> : null}
        {display.reading?.quality === 'bad' && (
          <View style={styles.qualityIcon}>
            <Icon icon={TriangleAlert} color="warning" size={12} />
          </View>
        )}
        {display.alarm && (
          <View style={styles.alarmIcon}>
            <SeverityIcon severity={display.alarm.severity} size={12} />
          </View>
        )}
      </View>
      {below ? <View style={[styles.caption, styles.below, { height: captionHeight }]}>{below}</View> : null}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={describeTagDisplay(symbol.label, display)}
      onPress={onPress}
      style={[styles.symbol, frame]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.symbol, frame]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  symbol: { position: 'absolute', minHeight: metrics.touchTarget, alignItems: 'center' },
  caption: { alignSelf: 'stretch', alignItems: 'center' },
  above: { justifyContent: 'flex-end' },
  below: { paddingTop: 2 },
  inside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, justifyContent: 'center' },
  inlineCaption: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 4,
  },
  narrowCaption: { paddingHorizontal: PIPE_CLEARANCE },
  qualityIcon: { position: 'absolute', top: -2, left: -10 },
  alarmIcon: { position: 'absolute', top: -2, right: -10 },
  text: { maxWidth: '100%' },
});
