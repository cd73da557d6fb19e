import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** Grows with the keyboard, frame by frame. bottomInset is the padding below it, which the keyboard covers first. */
export function KeyboardSpacer({ bottomInset }: { bottomInset: number }): ReactElement {
  // The library reports the height as a negative offset.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -height.get() - bottomInset) }));
  return <Animated.View style={style} />;
}
