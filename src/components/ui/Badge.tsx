import type { ReactElement } from 'react';

import { type Tone, TONES } from '../../theme/colors';
import { Box, Row } from './Box';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { color, tint } = TONES[tone];
  return (
    <Row gap="xs" px="s" minHeight={22} borderRadius="round" bg={tint}>
      <Box width={6} height={6} borderRadius="round" bg={color} />
      <Text variant="label" color={color} letterSpacing={0.3} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}
