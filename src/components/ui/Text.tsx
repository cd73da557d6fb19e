import { createText } from '@shopify/restyle';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '../../theme/theme';

export const Text = createText<Theme>();

/** Text in tabular figures, so that amounts line up. */
export function Amount(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="amount" style={styles.tabular} {...props} />;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
