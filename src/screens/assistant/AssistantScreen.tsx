import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useToast } from '../../components/common';
import { IconButton, Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { askAssistant, clearAssistantHistory } from '../../store/actions/assistant';
import { selectAssistantMessages } from '../../store/selectors/assistant';
import type { AssistantQuery } from '../../types/api';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

export function AssistantScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { runAction, showToast } = useToast();
  const messages = useAppSelector(selectAssistantMessages);
  const [previousQuery, setPreviousQuery] = useState<AssistantQuery>();
  const asking = useMutation({
    mutationFn: (question: string) => dispatch(askAssistant({ question, previousQuery })),
    onMutate: () => Keyboard.dismiss(),
    onSuccess(answer) {
      // After a question that was not understood, a follow-up must not continue an older one.
      setPreviousQuery(answer.query);
      AccessibilityInfo.announceForAccessibility(answer.text);
    },
  });

  function clearHistory(): void {
    showToast({ message: 'Conversation cleared', onUndo: dispatch(clearAssistantHistory()) });
    setPreviousQuery(undefined);
    asking.reset();
  }

  return (
    <Screen
      title="Assistant"
      isScrollable={false}
      actions={
        messages.length > 0 && (
          <IconButton
            icon="delete-outline"
            label="Clear conversation"
            isDisabled={asking.isPending}
            onPress={() => runAction(clearHistory)}
          />
        )
      }
      footer={
        <Composer
          suggestions={asking.data?.suggestions}
          isBusy={asking.isPending}
          error={asking.error}
          onAsk={(question, onSuccess) => asking.mutate(question, { onSuccess })}
        />
      }
    >
      <Conversation messages={messages} pendingQuestion={asking.isPending ? asking.variables : undefined} />
    </Screen>
  );
}
