import { type ComponentRef, createContext, type ReactElement, useCallback, useRef } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';

/** A view this near the top or bottom of the window can be under the header, the footer or a toast. */
const EDGE_CLEARANCE = 180;
/** Leaves room above a revealed error for its field. */
const REVEAL_OFFSET = 120;

/** Scrolls the screen to a view that is out of sight. Outside a scrolling screen it does nothing. */
export const RevealViewContext = createContext<(view: View) => void>(() => {});

export function ScreenScrollView({ children, ...props }: KeyboardAwareScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const originRef = useRef<View>(null);
  const isMeasuringRef = useRef(false);

  // When several views ask in one render, the first, which is the topmost, wins.
  const revealView = useCallback(async (view: View) => {
    if (isMeasuringRef.current || !originRef.current) {
      return;
    }
    isMeasuringRef.current = true;
    const measurements = Promise.all([measureWindowY(view), measureWindowY(originRef.current)]);
    requestAnimationFrame(() => (isMeasuringRef.current = false));
    const [viewY, originY] = await measurements;
    const visibleHeight = Dimensions.get('window').height;
    if (viewY < EDGE_CLEARANCE || viewY > visibleHeight - EDGE_CLEARANCE) {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, viewY - originY - REVEAL_OFFSET) });
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...props}
    >
      <View ref={originRef} collapsable={false} style={styles.origin} />
      <RevealViewContext value={revealView}>{children}</RevealViewContext>
    </KeyboardAwareScrollView>
  );
}

function measureWindowY(view: View): Promise<number> {
  return new Promise(resolve => view.measureInWindow((_x, y) => resolve(y)));
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0 } });
