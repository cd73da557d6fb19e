import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';

import { Box, Button, CARD_SURFACE, IconTile, Row, Text } from '../../components/ui';
import { formatRelativeDateTime } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import type { AssistantMessage } from '../../types/api';
import { CitationRow } from './CitationRow';

const INLINE_CITATION_COUNT = 3;
const PLACEHOLDER_LINE_WIDTHS = [180, 120];
/** Splitting on this pattern puts the amounts and distances at the odd indexes. */
const FIGURE_PATTERN = /(-?\$[\d,]+\.\d+|\d[\d,.]* miles?\b)/;

/** isDated puts the time above a question, because the figures in an old answer are those of that time. */
export const MessageBubble = memo(
  ({ message, isDated }: { message: AssistantMessage; isDated?: boolean }): ReactElement => {
    const today = useToday();
    if (message.role === 'assistant') {
      return <Answer message={message} />;
    }
    return (
      <Box gap="s" pt="s">
        {isDated && (
          <Text variant="label" textAlign="center">
            {formatRelativeDateTime(message.createdAt, today)}
          </Text>
        )}
        <QuestionBubble text={message.text} />
      </Box>
    );
  },
);

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <Box
      alignSelf="flex-end"
      maxWidth="85%"
      px="l"
      py="m"
      bg="feature"
      borderRadius="feature"
      borderBottomRightRadius="small"
    >
      <Text variant="bodyStrong" color="onFeature" selectable>
        {text}
      </Text>
    </Box>
  );
}

export function PendingAnswer(): ReactElement {
  return (
    <AnswerBubble>
      <Box accessible role="progressbar" aria-label="Looking through your records" gap="m" py="m">
        {PLACEHOLDER_LINE_WIDTHS.map(width => (
          <Box key={width} width={width} height={10} borderRadius="round" bg="surfaceMuted" />
        ))}
      </Box>
    </AnswerBubble>
  );
}

export function Introduction(): ReactElement {
  return (
    <AnswerBubble>
      <Row py="s" alignItems="flex-start">
        <IconTile name="auto-awesome" tone="warning" />
        <Box flex={1} gap="xs">
          <Text variant="bodyStrong">Ask in your own words</Text>
          <Text color="textSecondary">
            I answer from your signings, invoices, miles, expenses and journal, and show the records I used. I
            don’t give legal or tax advice.
          </Text>
        </Box>
      </Row>
    </AnswerBubble>
  );
}

function Answer({ message: { id, text, citedIds } }: { message: AssistantMessage }): ReactElement {
  const navigation = useNavigation();
  return (
    <AnswerBubble>
      <Text py="s" selectable>
        {text.split(FIGURE_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="bodyStrong">
              {part}
            </Text>
          ),
        )}
      </Text>
      {citedIds.slice(0, INLINE_CITATION_COUNT).map(recordId => (
        <CitationRow key={recordId} recordId={recordId} isCompact />
      ))}
      {citedIds.length > INLINE_CITATION_COUNT && (
        <Box py="s">
          <Button
            label={`See ${formatCount(citedIds.length, 'record')}`}
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate('AssistantCitations', { messageId: id })}
          />
        </Box>
      )}
    </AnswerBubble>
  );
}

function AnswerBubble({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box {...CARD_SURFACE} mr="xl" px="l" py="s" borderBottomLeftRadius="small">
      {children}
    </Box>
  );
}
