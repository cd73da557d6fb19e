import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../theme/theme';

/** A decorative street grid with a route, which fills its parent where there is no map. */
export function RouteIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 360 132" preserveAspectRatio="xMidYMid slice">
      <G transform="rotate(-9 180 66)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={94} y={13} width={50} height={37} rx={8} fill={colors.primarySoft} opacity={0.5} />
        <Rect x={250} y={76} width={58} height={21} rx={8} fill={colors.primarySoft} opacity={0.5} />
        <Path
          d="M-40 4H400M-40 106H400M-40 150H400M8 -40V180M84 -40V180M240 -40V180M318 -40V180"
          stroke={colors.surface}
          strokeWidth={5}
        />
        <Path d="M-40 63H400M158 -40V180" stroke={colors.surface} strokeWidth={12} />
        <Path d="M84 92V63H240" stroke={colors.primary} strokeWidth={4} strokeDasharray="0.1 9" />
        <Circle cx={84} cy={92} r={7} fill={colors.text} stroke={colors.surface} strokeWidth={3} />
        <Circle cx={240} cy={63} r={24} fill={colors.primary} opacity={0.22} />
        <Circle cx={240} cy={63} r={10} fill={colors.primary} stroke={colors.surface} strokeWidth={3} />
      </G>
    </Svg>
  );
}
