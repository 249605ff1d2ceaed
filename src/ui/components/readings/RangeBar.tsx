import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '../../theme';
import { getRangeScale, getScaleFraction, type RangeDefinition } from './rangeScale';

interface RangeBarProps extends RangeDefinition {
  readonly value: number | null;
  readonly markerColor?: ColorName;
}

/** The position of a value among its limits. Renders nothing when there is no scale (see `getRangeScale`). */
export function RangeBar({ value, markerColor = 'text', ...definition }: RangeBarProps): ReactElement | null {
  const scale = getRangeScale(definition);
  if (scale === null) return null;
  const getPercent = (position: number): number => getScaleFraction(scale, position) * 100;
  const tickPositions = definition.limits?.length
    ? definition.limits.map(({ limit }) => limit)
    : [scale.min, scale.max];
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track} />
      <View
        style={[
          styles.band,
          { left: `${getPercent(scale.normalMin)}%`, right: `${100 - getPercent(scale.normalMax)}%` },
        ]}
      />
      {tickPositions.map((position, index) => (
        <View key={index} style={[styles.tick, { left: `${getPercent(position)}%` }]} />
      ))}
      {value !== null && (
        <View
          style={[styles.marker, { left: `${getPercent(value)}%`, backgroundColor: colors[markerColor] }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14 },
  track: {
    position: 'absolute',
    top: 4,
    left: 0,
    right: 0,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.background,
  },
  band: { position: 'absolute', top: 4, height: 6, backgroundColor: colors.normalBand },
  tick: {
    position: 'absolute',
    top: 2,
    width: 1,
    height: 10,
    marginLeft: -0.5,
    backgroundColor: colors.outline,
  },
  marker: { position: 'absolute', top: 0, width: 4, height: 14, marginLeft: -2, borderRadius: 2 },
});
