import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Box } from '../../components/ui';
import {
  sanitizeSignature,
  SIGNATURE_ASPECT_RATIO,
  SIGNATURE_VIEW_BOX,
} from '../../domain/journal/signature';
import { useAppTheme } from '../../theme/theme';

/** Ink on white paper in both themes, as wide as its parent. */
export function SignatureImage({ path }: { path: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box
      accessible
      role="img"
      aria-label="Signature"
      aspectRatio={SIGNATURE_ASPECT_RATIO}
      borderRadius="input"
      borderWidth={1}
      borderColor="border"
      bg="paper"
    >
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        <Path
          d={sanitizeSignature(path)}
          fill="none"
          stroke={colors.ink}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Box>
  );
}
