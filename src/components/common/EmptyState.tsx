import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONES } from '../../theme/colors';
import { Box, Button, type ButtonProps, Card, Icon, type IconName, Screen, Seal, Text } from '../ui';

const PAGE_LINE_WIDTHS = [70, 52, 66, 36];

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Replaces the seal on the illustration. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="m" px="l" py="xxl">
      <Box aria-hidden width={144} height={148}>
        <Card width={104} height={128} pt="xl" style={styles.tilted}>
          {PAGE_LINE_WIDTHS.map(width => (
            <Box key={width} width={width} height={7} borderRadius="round" bg="surfaceMuted" />
          ))}
        </Card>
        <Box position="absolute" right={0} bottom={4}>
          {icon ? (
            <Box
              width={64}
              height={64}
              borderRadius="round"
              bg={TONES[tone].tint}
              alignItems="center"
              justifyContent="center"
            >
              <Icon name={icon} size={32} color={TONES[tone].color} />
            </Box>
          ) : (
            <Seal size={68} fill="primary" ink="onPrimary" />
          )}
        </Box>
      </Box>
      <Text role="heading" variant="title" textAlign="center">
        {title}
      </Text>
      <Text color="textSecondary" textAlign="center" mb="xs">
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </Box>
  );
}

export function NoSearchResults({ query }: { query: string }): ReactElement {
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title="Nothing found"
      message={`Nothing matches “${query.trim()}”. Check the spelling, or try fewer words.`}
    />
  );
}

/** Stands in for a detail screen whose record was deleted, perhaps on another device. */
export function MissingRecordScreen({ title, noun }: { title: string; noun: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="delete-outline"
        tone="neutral"
        title="No longer here"
        message={`This ${noun} was removed. Go back to carry on.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ tilted: { transform: [{ rotate: '-6deg' }] } });
