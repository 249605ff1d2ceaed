import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCommandValueWithUnit } from '../../app/control/controlRules';
import { roundSliderValue } from '../../app/control/setpointRules';
import type { Tag } from '../../protocol/generated';
import { getScaleFraction } from '../components';
import { colors, metrics } from '../theme';

interface SetpointSliderProps {
  readonly tag: Tag;
  readonly value: number | null;
  readonly onChange: (value: number) => void;
}

export function SetpointSlider({ tag, value, onChange }: SetpointSliderProps): ReactElement | null {
  // The thumb follows the finger natively, and would jump if each rounded value were passed back during a drag.
  const [dragStartPosition, setDragStartPosition] = useState<number | null>(null);
  const { minWrite: min, maxWrite: max } = tag;
  if (min === null || max === null || min >= max) return null;
  const position = Math.min(max, Math.max(min, value ?? min));
  return (
    <Slider
      accessibilityLabel="Adjust the value"
      // A percentage, because React Native accepts only integers here.
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getScaleFraction({ min, max }, position) * 100)}
      aria-valuetext={formatCommandValueWithUnit(tag, position)}
      minimumValue={min}
      maximumValue={max}
      value={dragStartPosition ?? position}
      onSlidingStart={() => setDragStartPosition(position)}
      onSlidingComplete={() => setDragStartPosition(null)}
      onValueChange={(newPosition) => onChange(roundSliderValue(newPosition, min, max, tag.options.decimals))}
      minimumTrackTintColor={colors.actionFill}
      maximumTrackTintColor={colors.normalBand}
      thumbTintColor={colors.actionText}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: metrics.touchTarget },
});
