import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TouchableOpacityProps } from 'react-native';
import SwipeButton from 'rn-swipe-button';

import { FONTS, useAppTheme } from '../../theme/theme';
import { Icon } from './Icon';

function ThumbIcon(): ReactElement {
  return <Icon name="arrow-forward" size={24} color="onPrimary" />;
}

interface SlideToConfirmProps {
  label: string;
  onConfirm(): void;
  /** The tap alternative to the gesture. It should ask before it acts. */
  onPress(): void;
}

/** A slider for an action that must not happen by accident. */
export function SlideToConfirm({ label, onConfirm, onPress }: SlideToConfirmProps): ReactElement {
  const { colors } = useAppTheme();
  // SwipeButton keeps the callback of its first render.
  const onConfirmRef = useRef(onConfirm);
  onConfirmRef.current = onConfirm;
  // SwipeButton passes the props that it does not know to its TouchableOpacity.
  const touchableProps: Pick<TouchableOpacityProps, 'onPress'> = { onPress: () => onPress() };
  return (
    <SwipeButton
      {...touchableProps}
      title={label}
      onSwipeSuccess={() => onConfirmRef.current()}
      screenReaderEnabled={false}
      shouldResetAfterSuccess
      resetAfterSuccessAnimDelay={300}
      height={52}
      swipeSuccessThreshold={70}
      containerStyles={styles.container}
      titleStyles={styles.title}
      titleColor={colors.primary}
      titleFontSize={15}
      titleMaxFontScale={1.3}
      railBackgroundColor={colors.primaryTint}
      railBorderColor={colors.primaryTint}
      railFillBackgroundColor={colors.primarySoft}
      railFillBorderColor={colors.primaryTint}
      thumbIconBackgroundColor={colors.primary}
      thumbIconBorderColor={colors.primary}
      thumbIconComponent={ThumbIcon}
    />
  );
}

const styles = StyleSheet.create({
  container: { margin: 0 },
  title: { fontFamily: FONTS.extraBold, paddingLeft: 40 },
});
