import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { TONES } from '../../theme/colors';
import type { SheetAction } from './ActionSheet';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 76;
/** The library's default of 2 points takes an unsteady tap, or the start of a scroll, for a swipe. */
const SWIPE_ACTIVATION_DISTANCE = 8;

interface SwipeableRowProps {
  /** A list reuses this component for other items, and the row closes when this key changes. */
  itemKey: string;
  actions: SheetAction[];
  children: ReactNode;
}

/** A list row that slides left to show shortcuts. Each action must also be reachable by taps. */
export function SwipeableRow({ itemKey, actions, children }: SwipeableRowProps): ReactElement {
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => rowRef.current?.closeRowWithoutAnimation(), [itemKey]);

  // The typings of SwipeRow omit its two children, so they are passed in a spread.
  const layers = {
    children: [
      <Box key="actions" flex={1} flexDirection="row" justifyContent="flex-end" py="xs">
        {isRevealed &&
          actions.map(({ label, icon, tone = 'neutral', onPress }) => (
            <Touchable
              key={label}
              width={ACTION_WIDTH}
              pl="s"
              onPress={() => {
                rowRef.current?.closeRow();
                onPress();
              }}
            >
              <Box
                flex={1}
                alignItems="center"
                justifyContent="center"
                borderRadius="input"
                bg={TONES[tone].tint}
              >
                <Icon name={icon} color={TONES[tone].color} />
                <Text variant="micro" color={TONES[tone].color} allowFontScaling={false}>
                  {label}
                </Text>
              </Box>
            </Touchable>
          ))}
      </Box>,
      <Box key="row" bg="surface" style={isRevealed && styles.revealedRow}>
        {children}
      </Box>,
    ],
  };
  return (
    <Box overflow="hidden">
      <SwipeRow
        ref={rowRef}
        rightOpenValue={-ACTION_WIDTH * actions.length}
        disableRightSwipe
        disableLeftSwipe={actions.length === 0}
        directionalDistanceChangeThreshold={SWIPE_ACTIVATION_DISTANCE}
        recalculateHiddenLayout
        closeOnRowPress={false}
        swipeGestureBegan={() => setIsRevealed(true)}
        onRowDidClose={() => setIsRevealed(false)}
        {...layers}
      />
    </Box>
  );
}

// The touch that slides the row must not also press it.
const styles = StyleSheet.create({ revealedRow: { pointerEvents: 'box-only' } });
