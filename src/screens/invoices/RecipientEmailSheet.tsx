import type { ReactElement } from 'react';
import { z } from 'zod';

import { TextField, useForm } from '../../components/form';
import { Button, Sheet } from '../../components/ui';
import { emailSchema } from '../../domain/fieldSchemas';

const schema = z.object({ email: emailSchema });

interface RecipientEmailProps {
  initialEmail: string;
  onSend(email: string): void;
  onClose(): void;
}

export function RecipientEmailSheet(props: RecipientEmailProps): ReactElement {
  return (
    <Sheet title="Where should it go?" onClose={props.onClose}>
      <RecipientEmailForm {...props} />
    </Sheet>
  );
}

function RecipientEmailForm({ initialEmail, onSend }: RecipientEmailProps): ReactElement {
  const form = useForm({
    initialValues: { email: initialEmail },
    schema,
    onSubmit: ({ email }) => onSend(email),
    showsErrorToast: false,
  });
  return (
    <>
      <TextField
        label="Billing email"
        kind="email"
        hint="Replies go to your own email."
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <Button label="Send" icon="send" onPress={form.submit} />
    </>
  );
}
