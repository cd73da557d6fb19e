import { type BoxProps, createBox } from '@shopify/restyle';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import type { Theme } from '../../theme/theme';

const PressableBox = createBox<Theme, PressableProps>(Pressable);

export type TouchableProps = BoxProps<Theme> &
  Omit<PressableProps, 'style' | 'children'> & { children?: ReactNode };

/** The base of every control: a Box with a button role and a pressed state. */
export function Touchable(props: TouchableProps): ReactElement {
  return <PressableBox role="button" {...props} style={({ pressed }) => pressed && styles.pressed} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
