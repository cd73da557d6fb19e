import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Box, Seal, Text } from '../ui';

/** The seal and headline of a result screen. Reanimated skips the spring when Reduce Motion is on. */
export function SuccessHeader({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const scale = useSharedValue(0.6);
  const sealStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(1, { duration: 400, dampingRatio: 0.6 })), [scale]);
  return (
    <Box alignItems="center" gap="xs" pb="m">
      <Animated.View style={sealStyle}>
        <Seal size={96} fill="primaryTint" ink="primary" />
      </Animated.View>
      <Text role="heading" variant="title" textAlign="center" mt="s">
        {title}
      </Text>
      <Text color="textSecondary" textAlign="center">
        {subtitle}
      </Text>
    </Box>
  );
}
