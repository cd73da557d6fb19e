import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/theme';
import { Box, Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Fills the screen and leaves the scrolling to children, for a searchable list. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet, open while it is mounted. It is drawn inside the app's own view rather than as a native modal,
 * because iOS refuses to present a picker or a share sheet while a native modal is closing.
 */
export function Sheet({ title, onClose, children, isFullHeight }: SheetProps): ReactElement {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const paddingBottom = Math.max(keyboardHeight, isFullHeight ? 0 : insets.bottom);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={[styles.wrapper, { paddingTop: spacing.xl }]}
        contentContainerStyle={[styles.container, isFullHeight && styles.fullHeight]}
      >
        <Box
          role="dialog"
          aria-label={title}
          flexGrow={1}
          flexShrink={1}
          bg="background"
          borderTopLeftRadius="sheet"
          borderTopRightRadius="sheet"
          style={{ paddingBottom }}
        >
          <Row p="l" pb="s">
            <Text role="heading" variant="heading" flex={1}>
              {title}
            </Text>
            <IconButton icon="close" label="Close sheet" variant="muted" onPress={onClose} />
          </Row>
          {isFullHeight ? (
            <Box flex={1}>{children}</Box>
          ) : (
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              <Box px="l" pb="l" gap="m">
                {children}
              </Box>
            </ScrollView>
          )}
        </Box>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { flexShrink: 1 },
  fullHeight: { flex: 1 },
});
