import { type ReactElement, useRef, useState } from 'react';

import { TextField, useDiscardGuard, useForm } from '../../components/form';
import { Banner, Box, Button, Card, ListCard, Screen, Section, Text } from '../../components/ui';
import { listKeys } from '../../domain/collections';
import { formatDate } from '../../domain/dates';
import {
  describeAnswerProgress,
  describeCommissionExpiry,
  pickChangedAnswers,
  QUESTIONS,
  toTypedAnswers,
  typedAnswersSchema,
} from '../../domain/journal/requirements';
import { parseTypedDate } from '../../domain/journal/typedDate';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { saveRequirements } from '../../store/actions/journal';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import type { ScreenProps } from '../../types/navigation';
import { AuthorityCard } from './AuthorityCard';
import { RequirementQuestion } from './RequirementQuestion';
import { TypedDateField } from './TypedDateField';

/** Starts afresh when another device changes the home state, so that no answer is saved under the wrong one. */
export function RequirementsScreen(props: ScreenProps<'JournalRequirements'>): ReactElement {
  return <RequirementsForm key={useAppSelector(selectHomeStateRequirements).stateCode} {...props} />;
}

function RequirementsForm({ navigation }: ScreenProps<'JournalRequirements'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const requirements = useAppSelector(selectHomeStateRequirements);
  const [initialRequirements] = useState(requirements);
  const isConfirmingRef = useRef(false);
  const form = useForm({
    initialValues: toTypedAnswers(requirements),
    schema: typedAnswersSchema,
    onSubmit(answers) {
      const values = pickChangedAnswers(initialRequirements, answers);
      dispatch(
        saveRequirements(
          requirements.stateCode,
          isConfirmingRef.current ? { ...values, confirmedOn: today } : values,
        ),
      );
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const expiryWarning = describeCommissionExpiry(parseTypedDate(form.values.commissionExpiresOn), today);

  function submitForm(isConfirming: boolean): void {
    isConfirmingRef.current = isConfirming;
    form.submit();
  }

  const footer = (
    <>
      <Button label="I’ve checked my state’s rules" onPress={() => submitForm(true)} />
      {form.isDirty && (
        <Button
          label="Save and finish later"
          variant="plain"
          size="small"
          onPress={() => submitForm(false)}
        />
      )}
    </>
  );
  return (
    <Screen title="Journal requirements" footer={footer}>
      <AuthorityCard stateCode={requirements.stateCode} />
      {requirements.confirmedOn !== null && (
        <Banner
          tone="neutral"
          icon="history"
          title={`You last checked on ${formatDate(requirements.confirmedOn)}`}
          message="Rules change, so Inkroute asks again after a year."
        />
      )}
      <Section title="What to confirm" detail={describeAnswerProgress(requirements)}>
        <ListCard>
          {listKeys(QUESTIONS).map(field => (
            <RequirementQuestion key={field} field={field} />
          ))}
          <Box py="m" gap="s">
            <Text variant="bodyStrong">What is the most you may charge for one act?</Text>
            <TextField
              label="Most for one act"
              kind="money"
              placeholder=""
              hint="The entry form will warn you above this amount."
              {...form.bindField('maximumFeeCents')}
            />
          </Box>
          <Box py="m" gap="s">
            <Text variant="bodyStrong">For how many years must you keep the journal?</Text>
            <TextField
              label="Years to keep it"
              kind="integer"
              hint="Deleting your account will name the date and offer an export first."
              {...form.bindField('retentionYears')}
            />
          </Box>
        </ListCard>
        <TextField
          label="Your notes"
          kind="multiline"
          placeholder="What you found, and where"
          {...form.bindField('notes')}
        />
      </Section>
      <Section title="Your commission">
        <Card>
          <TextField label="Commission number" kind="code" {...form.bindField('commissionNumber')} />
          <TypedDateField
            label="Commission expires"
            hint="Today will remind you from 90 days before."
            {...form.bindField('commissionExpiresOn')}
          />
          {expiryWarning !== null && (
            <Banner
              tone="warning"
              icon="event-busy"
              title={expiryWarning}
              message="Once you’ve renewed, enter the new date."
            />
          )}
        </Card>
      </Section>
    </Screen>
  );
}
