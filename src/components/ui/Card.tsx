import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Box, type BoxProps } from './Box';

export const CARD_SURFACE = {
  bg: 'surface',
  borderRadius: 'card',
  borderWidth: 1,
  borderColor: 'border',
} as const;

export function Card(props: BoxProps): ReactElement {
  return <Box {...CARD_SURFACE} p="l" gap="m" {...props} />;
}

export function Divider(): ReactElement {
  return <Box height={1} bg="border" />;
}

/** A card of a few rows with dividers between them. A list that can grow long uses GroupedList. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box {...CARD_SURFACE} px="l">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Box>
  );
}

/** The navy card that leads a screen. Its text uses the `onFeature` colours. */
export function FeatureCard({ children, ...props }: BoxProps): ReactElement {
  return (
    <Box bg="feature" borderRadius="feature" p="l" gap="m" overflow="hidden" {...props}>
      <Box
        position="absolute"
        top={-44}
        right={-44}
        width={152}
        height={152}
        borderRadius="round"
        borderWidth={22}
        borderColor="featureOrnament"
      />
      {children}
    </Box>
  );
}
