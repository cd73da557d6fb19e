import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { Box, Button, Sheet, Text } from '../ui';

interface Question {
  title: string;
  /** Says what will happen, and what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third button, which also declines the question. */
  alternative?: { label: string; onPress(): void };
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<(question: Question) => Promise<boolean>>('ConfirmContext');
export { useConfirm };

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<(Question & { resolve(isConfirmed: boolean): void }) | null>(null);
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>(resolve => setRequest({ ...question, resolve })),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  function chooseAlternative(): void {
    answerRequest(false);
    request?.alternative?.onPress();
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet title={request.title} onClose={() => answerRequest(false)}>
          <Text color="textSecondary">{request.message}</Text>
          <Box gap="s" pt="s">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => answerRequest(true)}
            />
            {request.alternative && (
              <Button label={request.alternative.label} variant="secondary" onPress={chooseAlternative} />
            )}
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => answerRequest(false)}
            />
          </Box>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
