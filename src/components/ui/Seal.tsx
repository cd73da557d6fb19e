import type { ReactElement } from 'react';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';

const SCALLOP_COUNT = 18;
const OUTLINE_POINT_COUNT = SCALLOP_COUNT * 16;

const OUTLINE_POINTS = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
  const angle = (index / OUTLINE_POINT_COUNT) * 2 * Math.PI;
  const radius = 47 + 2.6 * Math.cos(angle * SCALLOP_COUNT);
  return `${(50 + radius * Math.sin(angle)).toFixed(2)},${(50 - radius * Math.cos(angle)).toFixed(2)}`;
}).join(' ');

/** The Inkroute mark: a scalloped seal with a check. */
export function Seal({ size, fill, ink }: { size: number; fill: ColorName; ink: ColorName }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Polygon points={OUTLINE_POINTS} fill={colors[fill]} />
      <Circle cx={50} cy={50} r={33} fill="none" stroke={colors[ink]} strokeWidth={2.6} />
      <Path
        d="M35 51l11 11 20-22"
        fill="none"
        stroke={colors[ink]}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
