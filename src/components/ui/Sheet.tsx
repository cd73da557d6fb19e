import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/theme';
import { Box, Row } from './Box';
import { IconButton } from './IconButton';
import { KeyboardSpacer } from './KeyboardSpacer';
import { Text } from './Text';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Fills the screen and leaves the scrolling to children, for a searchable list. */
  isFullHeight?: boolean;
  /** "surface" suits content without cards, such as a picker. */
  background?: 'background' | 'surface';
}

/**
 * A bottom sheet, open while it is mounted. It is drawn inside the app's own view rather than as a native modal,
 * because iOS refuses to present a picker or a share sheet while a native modal is closing.
 */
export function Sheet({
  title,
  onClose,
  children,
  isFullHeight,
  background = 'background',
}: SheetProps): ReactElement {
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  // On iOS, Paper's Modal adds a view that ignores flex, so the sheet needs its height in points.
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;
  const paddingBottom = isFullHeight ? 0 : insets.bottom;
  const navigation = useContext(NavigationContext);
  useEffect(() => Keyboard.dismiss(), []);
  // A tap on a reminder can open another screen. The sheet would cover it, and a frozen screen cannot close it.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  return (
    <Portal>
      <Modal visible onDismiss={onClose} overlayAccessibilityLabel="Dismiss" style={styles.wrapper}>
        <Box
          role="dialog"
          aria-label={title}
          height={isFullHeight ? maxHeight : undefined}
          maxHeight={maxHeight}
          bg={background}
          borderWidth={1}
          borderBottomWidth={0}
          borderColor="border"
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
          <IsInSheetContext value>
            {isFullHeight ? (
              <Box flex={1}>{children}</Box>
            ) : (
              <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
                <Box px="l" pb="l" gap="m">
                  {children}
                </Box>
              </ScrollView>
            )}
          </IsInSheetContext>
          <KeyboardSpacer bottomInset={paddingBottom} />
        </Box>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({ wrapper: { justifyContent: 'flex-end', marginBottom: 0 } });
