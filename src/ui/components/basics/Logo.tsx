import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../theme';

/** The same geometry as assets/logo.svg. */
export function Logo({ size = 76 }: { readonly size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 76 76">
        <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M38 3 70 27v41a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4V27Z" stroke={colors.brand} />
          <Path d="M21.5 55.5a19 19 0 1 1 33 0" stroke={colors.text} />
          <Path d="m38 46 9-10" stroke={colors.brand} />
        </G>
        <Circle cx={38} cy={46} r={4} fill={colors.brand} />
      </Svg>
    </View>
  );
}
