import { createBox } from '@shopify/restyle';
import type { ComponentProps, ReactElement } from 'react';

import type { Theme } from '../../theme/theme';

export const Box = createBox<Theme>();
export type BoxProps = ComponentProps<typeof Box>;

/** A horizontal Box with centred items. */
export function Row(props: BoxProps): ReactElement {
  return <Box flexDirection="row" alignItems="center" gap="m" {...props} />;
}
