import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { describeError } from '../../components/common';
import { BareInput } from '../../components/form';
import { Banner, Box, Chip, Icon, Row, Touchable } from '../../components/ui';
import { collapseWhitespace } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { NetworkError } from '../../services/api';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { FIELD_LIMITS } from '../../types/fieldLimits';

const DEFAULT_SUGGESTIONS = [
  'What am I owed?',
  'Miles this year',
  'Best client',
  'What’s on tomorrow?',
  'Expenses this month',
];
const FIELD_LABEL = 'Ask about your business';

interface ComposerProps {
  suggestions: readonly string[] | undefined;
  isBusy: boolean;
  /** Why the last question failed. */
  error: Error | null;
  onAsk(question: string, onSuccess?: () => void): void;
}

/** The suggestion chips and the question field. Typed text stays in the field until it has been answered. */
export function Composer({
  suggestions = DEFAULT_SUGGESTIONS,
  isBusy,
  error,
  onAsk,
}: ComposerProps): ReactElement {
  const [text, setText] = useState('');
  const question = collapseWhitespace(text);
  const canSend = question !== '' && !isBusy;

  function sendQuestion(): void {
    if (canSend) {
      onAsk(question, () => setText(currentText => (currentText === text ? '' : currentText)));
    }
  }

  return (
    <>
      <ProblemBanner error={error} />
      <Box mx="bleed">
        <ScrollView
          key={suggestions.join()}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row gap="s" px="l">
            {suggestions.map(suggestion => (
              <Chip key={suggestion} label={suggestion} onPress={() => !isBusy && onAsk(suggestion)} />
            ))}
          </Row>
        </ScrollView>
      </Box>
      <Row gap="s">
        <Row flex={1} borderRadius="input" borderWidth={1} borderColor="border" bg="background">
          <BareInput
            aria-label={FIELD_LABEL}
            placeholder={FIELD_LABEL}
            value={text}
            onChangeText={setText}
            onSubmitEditing={sendQuestion}
            maxLength={FIELD_LIMITS.AssistantRequest.question}
            returnKeyType="send"
          />
        </Row>
        <Touchable
          aria-label="Send question"
          onPress={sendQuestion}
          disabled={!canSend}
          width={TOUCH_TARGET_SIZE}
          height={TOUCH_TARGET_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="round"
          bg="primary"
          opacity={canSend ? 1 : 0.45}
        >
          <Icon name="arrow-upward" color="onPrimary" />
        </Touchable>
      </Row>
    </>
  );
}

function ProblemBanner({ error }: Pick<ComposerProps, 'error'>): ReactElement | null {
  const isOffline = useAppSelector(state => state.sync.problem === 'offline');
  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        title="Needs connection"
        message="Ask again when you’re back online."
      />
    );
  }
  if (!error) {
    return null;
  }
  const wasOffline = error instanceof NetworkError && !error.isTimeout;
  const message = wasOffline ? 'Your question didn’t get through. Send it again.' : describeError(error);
  return <Banner tone="danger" icon="error-outline" title="No answer yet" message={message} />;
}
