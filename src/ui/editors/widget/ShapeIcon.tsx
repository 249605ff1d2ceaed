import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FlowSymbol } from '../../../protocol/generated';
import type { ColorName } from '../../theme';
import { FlowGlyph } from '../../widgets/flow/FlowGlyph';

export function ShapeIcon({
  shape,
  color = 'label',
}: {
  readonly shape: FlowSymbol['shape'];
  readonly color?: ColorName;
}): ReactElement {
  return (
    <View aria-hidden>
      <FlowGlyph shape={shape} color={color} isOn={false} fraction={0.65} liquidColor="outline" />
    </View>
  );
}
