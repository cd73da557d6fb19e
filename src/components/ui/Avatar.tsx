import type { ReactElement } from 'react';

import { sumBy } from '../../domain/numbers';
import { getInitials } from '../../domain/text';
import { type Tone, TONES } from '../../theme/colors';
import { Box } from './Box';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['info', 'purple', 'primary', 'warning'];

/** The initials of a name, on a tint that is always the same for that name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const toneIndex = sumBy(name, character => character.charCodeAt(0)) % AVATAR_TONES.length;
  const { color, tint } = TONES[AVATAR_TONES[toneIndex] ?? 'info'];
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      borderRadius="round"
      bg={tint}
      alignItems="center"
      justifyContent="center"
    >
      <Text variant={size > 48 ? 'heading' : 'smallButton'} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Box>
  );
}
