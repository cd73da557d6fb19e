import { type ReactElement, type ReactNode, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme/theme';
import { Box } from './Box';
import { DoubleTapGuard } from './DoubleTapGuard';
import { KeyboardSpacer } from './KeyboardSpacer';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The primary action. It stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when children scroll by themselves, as a GroupedList does. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The frame of every screen: safe areas, header, scrolling content and a fixed footer. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  refreshControl,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { spacing } = useAppTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  const frameStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const contentStyle = {
    flexGrow: 1,
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.xs,
    paddingBottom: footer ? spacing.xl : spacing.xxl + spacing.s + insets.bottom,
  };
  return (
    <Box flex={1} bg="background" style={frameStyle}>
      <ScreenHeader {...header} />
      {isScrollable ? (
        <ScreenScrollView
          bottomOffset={footerHeight + spacing.xl}
          contentContainerStyle={contentStyle}

          refreshControl={refreshControl}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <Box flex={1}>{children}</Box>
      )}
      {Boolean(footer) && !isScrollable && <KeyboardSpacer bottomInset={insets.bottom} />}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Box
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            px="l"
            pt="m"
            bg="surface"
            borderTopWidth={1}
            borderColor="border"
            style={{ paddingBottom: insets.bottom + spacing.m }}
          >
            <DoubleTapGuard>{footer}</DoubleTapGuard>
          </Box>
        </KeyboardStickyView>
      )}
    </Box>
  );
}
