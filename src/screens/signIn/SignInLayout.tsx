import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, Seal, Text } from '../../components/ui';

/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function SignInLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Box flex={1} bg="feature" overflow="hidden">
      <StatusBar barStyle="light-content" />
      <Box position="absolute" top={-64} right={-126}>
        <Seal size={372} fill="featureOrnament" ink="feature" />
      </Box>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <Box p="xl" pb="xxl" gap="m">
          <Seal size={72} fill="featureAccent" ink="feature" />
          <Text
            role="heading"
            variant="display"
            fontSize={42}
            lineHeight={48}
            color="onFeature"
            maxFontSizeMultiplier={1.3}
          >
            Inkroute
          </Text>
          <Text fontSize={18} lineHeight={26} color="onFeatureSecondary" maxWidth={280}>
            Every signing, from the first call to the final payment.
          </Text>
        </Box>
        <Box
          bg="surface"
          borderTopLeftRadius="sheet"
          borderTopRightRadius="sheet"
          style={{ paddingBottom: insets.bottom }}
        >
          <Box p="xl" gap="l">
            {children}
          </Box>
        </Box>
      </KeyboardAwareScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
