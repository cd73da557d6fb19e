import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { describeError } from '../../components/common';
import { FieldError, TextField, useForm } from '../../components/form';
import { Banner, Box, Button, Screen, Text } from '../../components/ui';
import {
  DELETION_WORD,
  deletionSchema,
  describeJournalRetention,
} from '../../domain/profile/accountDeletion';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAccountOnServer } from '../../store/actions/accountDeletion';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import type { ScreenProps } from '../../types/navigation';
import { useJournalDays } from '../journal/useJournalDays';
import { RecordCounts } from './RecordCounts';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { endSession } = useSession();
  const { retentionYears } = useAppSelector(selectHomeStateRequirements);
  const lastActTime = useJournalDays()?.[0]?.items[0]?.performedTime;
  const deletion = useMutation({ mutationFn: () => dispatch(deleteAccountOnServer()) });
  const form = useForm({
    initialValues: { confirmation: '' },
    schema: deletionSchema,
    // A live update can wipe the phone before the reply arrives. This callback is then skipped with the screen.
    onSubmit: () => deletion.mutateAsync(undefined, { onSuccess: () => endSession('accountDeleted') }),
    showsErrorToast: false,
  });

  const footer = (
    <>
      <TextField label={`Type ${DELETION_WORD} to confirm`} kind="code" {...form.bindField('confirmation')} />
      <FieldError message={deletion.error ? describeError(deletion.error) : undefined} />
      <Button
        label="Delete my account"
        variant="danger"
        isBusy={deletion.isPending || deletion.isSuccess}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <Box gap="xs">
        <Text role="heading" variant="title">
          This can’t be undone
        </Text>
        <Text color="textSecondary">
          Every record, photo and document is erased from your account and from all your devices.
        </Text>
      </Box>
      <Banner tone="warning" icon="gavel" {...describeJournalRetention(lastActTime, retentionYears, today)} />
      <Button
        label="Export everything first"
        icon="download"
        onPress={() => navigation.navigate('ExportAll')}
      />
      <RecordCounts title="What will be erased" />
    </Screen>
  );
}
