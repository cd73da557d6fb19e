import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { useToast } from '../../components/common';
import { useDiscardGuard, useForm } from '../../components/form';
import { Banner, Button, Screen, Section } from '../../components/ui';
import { type EntryFields, formatEntryCount } from '../../domain/journal/entryFields';
import { getIdDigitsMode, toSignerFormValues } from '../../domain/journal/entryForm';
import {
  createSigningSchema,
  listSigningEntries,
  toSigningFormValues,
} from '../../domain/journal/signingForm';
import { formatCount } from '../../domain/text';
import { useNow, useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector, useChildRows, useRow } from '../../hooks/useStore';
import { recordSigning } from '../../store/actions/journal';
import { deleteRows } from '../../store/actions/rows';
import { selectUsualActFee } from '../../store/selectors/journal';
import { selectOrderDrafts } from '../../store/selectors/journalDrafts';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import { ActFields } from './ActFields';
import { DocumentChoices } from './DocumentChoices';
import { bindFieldGroup } from './fieldGroup';
import { JournalNotice } from './JournalNotice';
import { SignerFields } from './SignerFields';
import { SigningReviewSheet } from './SigningReviewSheet';

interface SigningFormProps {
  orderId: string;
  onRecorded(entries: EntryFields[]): void;
}

/** Takes each signer's ID once and the documents once, and records one entry for each pair. */
export function SigningForm({ orderId, onRecorded }: SigningFormProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();
  const today = useToday();
  const [drafts] = useState(useAppSelector(state => selectOrderDrafts(state, orderId)));
  const recordedCount = useChildRows('journalEntries', orderId).length;
  const idDigitsMode = getIdDigitsMode(useAppSelector(selectHomeStateRequirements).idDigitsAllowed);
  const schema = useMemo(() => createSigningSchema(idDigitsMode, today), [idDigitsMode, today]);
  const [isReviewing, setIsReviewing] = useState(false);
  const form = useForm({
    initialValues: toSigningFormValues(
      useRow('orders', orderId),
      drafts,
      useAppSelector(selectUsualActFee),
      useNow(),
    ),
    schema,
    onSubmit(signing) {
      const entries = listSigningEntries(signing);
      dispatch(recordSigning(orderId, drafts, entries));
      onRecorded(entries);
    },
  });
  useDiscardGuard(form);
  const { signers, documents, act } = form.values;
  const actCount = signers.length * documents.filter(choice => choice.isSelected).length;
  const reviewedSigning = isReviewing ? schema.safeParse(form.values).data : undefined;
  const draftsText = formatCount(drafts.length, 'draft');

  /** Submitting invalid values saves nothing and shows their errors. */
  function startReview(): void {
    if (schema.safeParse(form.values).success) {
      setIsReviewing(true);
    } else {
      form.submit();
    }
  }

  function deleteDrafts(): void {
    const onUndo = dispatch(
      deleteRows(
        'journalDrafts',
        drafts.map(draft => draft.id),
        draftsText,
      ),
    );
    showToast({ message: `${draftsText} deleted`, onUndo });
    navigation.goBack();
  }

  return (
    <Screen
      title={drafts.length > 0 ? `Finish ${draftsText}` : 'Journal entries'}
      navigationButton="close"
      footer={
        <Button
          label={`Review ${actCount > 0 ? formatEntryCount(actCount) : 'entries'}`}
          onPress={startReview}
        />
      }
    >
      <JournalNotice />
      {recordedCount > 0 && (
        <Banner
          tone="info"
          icon="menu-book"
          title={`This signing already has ${formatEntryCount(recordedCount)}`}
          onPress={() => navigation.navigate('Journal', { orderId })}
        />
      )}
      {signers.map((signer, index) => {
        const removeAction = {
          label: 'Remove',
          accessibilityLabel: `Remove signer ${index + 1}`,
          onPress: () =>
            form.setValues({ signers: signers.filter(other => other !== signer), skippedActKeys: [] }),
        };
        const group = bindFieldGroup(form, `signers.${index}`, {
          value: signer,
          onChange: values =>
            form.setValues({ signers: signers.map(other => (other === signer ? values : other)) }),
        });
        return (
          <Section
            key={`${index} of ${signers.length}`}
            title={signers.length > 1 ? `Signer ${index + 1}` : 'Signer'}
            action={signers.length > 1 ? removeAction : undefined}
          >
            <SignerFields {...group} idDigitsMode={idDigitsMode} performedOn={act.date} />
          </Section>
        );
      })}
      {signers.length < FIELD_LIMITS.Order.signerNames && (
        <Button
          label="Add a signer"
          icon="person-add"
          variant="secondary"
          size="small"
          onPress={() => form.setValues({ signers: [...signers, toSignerFormValues({})] })}
        />
      )}
      <DocumentChoices {...form.bindField('documents')} />
      <Section title="For every entry">
        <ActFields {...bindFieldGroup(form, 'act', form.bindField('act'))} feeLabel="Fee for each act" />
      </Section>
      {drafts.length > 0 && (
        <Button
          label={`Delete ${draftsText}`}
          icon="delete-outline"
          variant="danger"
          onPress={() => runAction(deleteDrafts)}
        />
      )}
      {reviewedSigning && (
        <SigningReviewSheet
          signing={reviewedSigning}
          onSkippedActsChange={skippedActKeys => form.setValues({ skippedActKeys })}
          onRecord={form.submit}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
}
