import type { ReactElement, ReactNode } from 'react';

import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { Box, Row } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** A short figure on the right, such as "3 of 5". */
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
  children: ReactNode;
}

/** A heading with its content. */
export function Section({ title, detail, action, children }: SectionProps): ReactElement {
  return (
    <Box>
      <Row minHeight={TOUCH_TARGET_SIZE}>
        <Text role="heading" variant="heading" flex={1}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="captionStrong" color="primary">
            {detail}
          </Text>
        )}
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={() => action.onPress()}
            alignSelf="stretch"
            minWidth={TOUCH_TARGET_SIZE}
            alignItems="flex-end"
            justifyContent="center"
          >
            <Text variant="smallButton" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      <Box gap="m">{children}</Box>
    </Box>
  );
}

/** A small uppercase heading with its content. */
export function LabeledGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Box gap="s" pt="xs">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </Box>
  );
}
