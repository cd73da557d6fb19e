import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { Box, Icon, Row, Text, Touchable } from '../ui';
import { describeError } from './describeError';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears a screen's footer and the tab bar. */
const BOTTOM_OFFSET = 92;

interface Toast {
  message: string;
  isError?: boolean;
  onUndo?(): void;
}

interface ToastControls {
  showToast(toast: Toast): void;
  showError(error: unknown): void;
  hideError(): void;
  /** Runs a user action, and shows its error if it throws or rejects. */
  runAction(action: () => unknown): Promise<void>;
}

const [ToastContext, useToast] = createRequiredContext<ToastControls>('ToastContext');
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const controls = useMemo((): ToastControls => {
    const showError = (error: unknown): void => setToast({ message: describeError(error), isError: true });
    async function runAction(action: () => unknown): Promise<void> {
      try {
        await action();
      } catch (error) {
        showError(error);
      }
    }
    const hideError = (): void => setToast(current => (current?.isError ? null : current));
    return { showToast: setToast, showError, hideError, runAction };
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  /** An error must not cover what the next touch opens. Returning false leaves the touch to its target. */
  function hideErrorOnTouch(): boolean {
    controls.hideError();
    return false;
  }

  function undoAction(): void {
    setToast(null);
    void controls.runAction(() => toast?.onUndo?.());
  }

  return (
    <ToastContext value={controls}>
      <Box flex={1} onStartShouldSetResponderCapture={hideErrorOnTouch}>
        {children}
      </Box>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Row
            role="status"
            minHeight={48}
            px="l"
            borderRadius="button"
            bg="feature"
            style={styles.passThrough}
          >
            {toast.isError && <Icon name="error" color="featureDanger" />}
            <Text variant="smallButton" color="onFeature" flex={1} py="m" style={styles.inert}>
              {toast.message}
            </Text>
            {toast.onUndo && (
              <Touchable
                onPress={undoAction}
                minHeight={TOUCH_TARGET_SIZE}
                minWidth={TOUCH_TARGET_SIZE}
                justifyContent="center"
              >
                <Text variant="smallButton" color="featureAccent" textAlign="right">
                  Undo
                </Text>
              </Touchable>
            )}
          </Row>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
