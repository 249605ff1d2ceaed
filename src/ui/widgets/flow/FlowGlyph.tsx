import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { FlowSymbol } from '../../../protocol/generated';
import { colors, type ColorName } from '../../theme';
import { GLYPH_SIZE } from './flowLayout';

export interface GlyphAppearance {
  /** Running or open: the glyph is filled. */
  readonly isOn: boolean;
  /** The level of a tank or the needle of a gauge, from 0 to 1. Null when the value or its range is unknown. */
  readonly fraction: number | null;
  readonly color: ColorName;
  readonly liquidColor: ColorName;
}

interface FlowGlyphProps extends GlyphAppearance {
  readonly shape: FlowSymbol['shape'];
  readonly direction?: 1 | -1;
  readonly size?: { readonly width: number; readonly height: number };
}

const DEFAULT_SIZE = { width: GLYPH_SIZE, height: GLYPH_SIZE };
const NEEDLE_SWEEP_DEGREES = 240;

/** Drawn around the origin, and opaque, because the pipes run behind it to its centre. */
export function FlowGlyph({ size = DEFAULT_SIZE, ...props }: FlowGlyphProps): ReactElement {
  const { width, height } = size;
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <G stroke={colors[props.color]} strokeWidth={1.75} strokeLinejoin="round" strokeLinecap="round">
        {props.shape === 'tank' ? <TankShape {...props} size={size} /> : <EquipmentShape {...props} />}
      </G>
    </Svg>
  );
}

function TankShape({ size = DEFAULT_SIZE, fraction, liquidColor }: FlowGlyphProps): ReactElement {
  const { width, height } = size;
  const liquidHeight = (height - 8) * (fraction ?? 0);
  return (
    <>
      <Rect
        x={1 - width / 2}
        y={1 - height / 2}
        width={width - 2}
        height={height - 2}
        rx={7}
        strokeWidth={1.5}
        fill={fraction === null ? colors.surface : colors.background}
      />
      <Rect
        x={4 - width / 2}
        y={height / 2 - 4 - liquidHeight}
        width={width - 8}
        height={liquidHeight}
        rx={3}
        stroke="none"
        fill={colors[liquidColor]}
      />
    </>
  );
}

function EquipmentShape({ shape, isOn, fraction, color, direction = 1 }: FlowGlyphProps): ReactElement {
  const fill = isOn ? colors[color] : colors.surface;
  const detailColor = isOn ? colors.background : colors[color];
  switch (shape) {
    case 'pump':
      return (
        <>
          <Circle r={15} fill={fill} />
          <Path
            d={`M${-5 * direction} -7.5L${8 * direction} 0L${-5 * direction} 7.5Z`}
            stroke={detailColor}
            fill={isOn ? detailColor : 'none'}
          />
        </>
      );
    case 'motor':
      return (
        <>
          <Circle r={15} fill={fill} />
          <Path d="M-6 6V-6L0 2L6 -6V6" stroke={detailColor} strokeWidth={2} fill="none" />
        </>
      );
    case 'valve':
      return (
        <>
          <Rect x={-13} y={-3} width={26} height={6} stroke="none" fill={colors.surface} />
          <Path d="M-13 -8L13 8V-8L-13 8ZM0 0V-14M-6 -14H6" fill={fill} />
        </>
      );
    case 'filter':
      return (
        <>
          <Path d="M0 -15L15 0L0 15L-15 0Z" fill={fill} />
          <Path d="M0 -10V10" stroke={detailColor} strokeDasharray="2 4" />
        </>
      );
    default:
      return (
        <>
          <Circle r={13} fill={colors.surface} />
          {fraction === null ? (
            <Circle r={1} />
          ) : (
            <Path d="M0 0V-9" transform={`rotate(${(fraction - 0.5) * NEEDLE_SWEEP_DEGREES})`} />
          )}
        </>
      );
  }
}
