import glyphMap from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import type { ReactElement } from 'react';
import { Platform, Text } from 'react-native';

import { type ColorName, type Tone, TONES } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { Box } from './Box';

export type IconName = keyof typeof glyphMap;

/** Android names a font after its file, and iOS after its PostScript name. */
const ICON_FONT_FAMILY = Platform.select({ android: 'MaterialIcons', default: 'MaterialIcons-Regular' });

/** An icon in a literal colour, for libraries that pass one. Screens use Icon. */
export function Glyph({ name, size, color }: { name: IconName; size: number; color?: string }): ReactElement {
  const style = { fontFamily: ICON_FONT_FAMILY, fontSize: size, lineHeight: size, color };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Glyph name={name} size={size} color={useAppTheme().colors[color]} />;
}

/** An icon on a tinted rounded square. */
export function IconTile({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  return (
    <Box
      width={40}
      height={40}
      borderRadius="input"
      bg={TONES[tone].tint}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={name} color={TONES[tone].color} />
    </Box>
  );
}
