import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { describeError } from '../../components/common';
import { TextField, useForm } from '../../components/form';
import { Banner, Button, Text } from '../../components/ui';
import { emailSchema } from '../../domain/fieldSchemas';
import { useServices } from '../../hooks/useServices';
import type { SessionEndReason } from '../../session/Account';

const schema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  endReason: SessionEndReason | null;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, endReason, onCodeSent }: EmailStepProps): ReactElement {
  const { api } = useServices();
  const codeRequest = useMutation({
    mutationFn: api.requestCode,
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const form = useForm({
    initialValues: { email: initialEmail },
    schema,
    onSubmit: ({ email }) => codeRequest.mutateAsync(email),
    showsErrorToast: false,
  });
  const emailField = form.bindField('email');
  return (
    <>
      {endReason === 'expired' && (
        <Banner
          tone="info"
          icon="lock-clock"
          title="Sign in again to keep syncing"
          message="Your changes are safe on this phone."
        />
      )}
      {endReason === 'accountDeleted' && (
        <Banner tone="neutral" icon="delete-outline" title="Your account and its data were deleted" />
      )}
      <TextField
        label="Email"
        kind="email"
        autoComplete="email"
        placeholder="you@example.com"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...emailField}
        error={emailField.error ?? (codeRequest.error ? describeError(codeRequest.error) : undefined)}
      />
      <Button label="Sign in with email" isBusy={codeRequest.isPending} onPress={form.submit} />
      <Text variant="caption" textAlign="center">
        We’ll email you a 6-digit code.{'\n'}New here? The same step creates your account.
      </Text>
    </>
  );
}
