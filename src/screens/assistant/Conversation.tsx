import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { Box, Button } from '../../components/ui';
import { useAppTheme } from '../../theme/theme';
import type { AssistantMessage } from '../../types/api';
import { AttentionList } from '../today/AttentionList';
import { Introduction, MessageBubble, PendingAnswer, QuestionBubble } from './MessageBubble';

/** The history shows this many messages at first, and as many more on each request. */
const HISTORY_PAGE_SIZE = 10;

interface ConversationProps {
  /** Oldest first. */
  messages: readonly AssistantMessage[];
  pendingQuestion: string | undefined;
}

/** The history, then what needs attention now, then the messages since the screen opened. It opens on the middle part. */
export function Conversation({ messages, pendingQuestion }: ConversationProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [historyIds] = useState(() => new Set(messages.map(message => message.id)));
  const [historyLimit, setHistoryLimit] = useState(HISTORY_PAGE_SIZE);
  const history = messages.filter(message => historyIds.has(message.id));
  const newMessages = messages.filter(message => !historyIds.has(message.id));
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <Box px="l" pt="xs" pb="xl" gap="m">
        {history.length > historyLimit && (
          <Button
            label="Show earlier questions"
            variant="plain"
            size="small"
            onPress={() => setHistoryLimit(historyLimit + HISTORY_PAGE_SIZE)}
          />
        )}
        {history.slice(-historyLimit).map(message => (
          <MessageBubble key={message.id} message={message} isDated />
        ))}
        <ScrollTarget scrollViewRef={scrollViewRef}>
          <AttentionList title="Worth a look" />
        </ScrollTarget>
        {messages.length === 0 && pendingQuestion === undefined && <Introduction />}
        {newMessages.map(message =>
          message.role === 'user' ? (
            <ScrollTarget key={message.id} scrollViewRef={scrollViewRef}>
              <MessageBubble message={message} />
            </ScrollTarget>
          ) : (
            <MessageBubble key={message.id} message={message} />
          ),
        )}
        {pendingQuestion !== undefined && (
          <ScrollTarget scrollViewRef={scrollViewRef}>
            <QuestionBubble text={pendingQuestion} />
            <PendingAnswer />
          </ScrollTarget>
        )}
      </Box>
    </ScrollView>
  );
}

/** Scrolls to its own top once, when it first appears, so that a long answer is read from its start. */
function ScrollTarget({
  scrollViewRef,
  children,
}: {
  scrollViewRef: RefObject<ScrollView | null>;
  children: ReactNode;
}): ReactElement {
  const { spacing } = useAppTheme();
  const hasScrolled = useRef(false);

  function scrollOnce({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      // The scroll view clamps the offset to its content size, which grows in the frame after this layout.
      requestAnimationFrame(() =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - spacing.s), animated: false }),
      );
    }
  }

  return (
    <Box gap="m" onLayout={scrollOnce}>
      {children}
    </Box>
  );
}
