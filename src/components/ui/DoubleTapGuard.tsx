import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from './Box';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Ignores touches just after its screen appears, when they belong to a double tap on the previous screen. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const navigation = useContext(NavigationContext);
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => navigation?.addListener('focus', () => setIsBlocking(true)), [navigation]);
  useEffect(() => {
    const timer = isBlocking ? setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isBlocking]);
  return (
    <Box gap="s" style={isBlocking && styles.blocking}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'box-only' } });
