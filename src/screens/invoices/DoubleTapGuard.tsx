import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../../components/ui';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Ignores touches just after its screen gains focus, when they belong to a double tap on the previous screen. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocking(true);
      };
    }, []),
  );
  return (
    <Box gap="s" style={isBlocking && styles.blocking}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'box-only' } });
