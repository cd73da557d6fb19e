import type { ReactElement } from 'react';

import { DateField, type Form, TextField, TimeField } from '../../components/form';
import { Card, ChipGroup, Columns, ListCard, SwitchRow, Text, toOptions } from '../../components/ui';
import type { CheckInContext } from '../../domain/checkIn/checkInContext';
import { canChargeFees, type CheckInFormValues } from '../../domain/checkIn/checkInForm';
import { DOCUMENTS_STATUS_LABELS } from '../../domain/orders/orderLabels';
import type { DocumentsStatus } from '../../types/api';
import { ActCountRow } from './ActCountRow';
import { DriveFields } from './DriveFields';
import { TrackingNumberField } from './TrackingNumberField';

const DOCUMENTS_OPTIONS = toOptions<DocumentsStatus>(DOCUMENTS_STATUS_LABELS, [
  'shipped',
  'dropped_off',
  'with_me',
  'scanned',
  'not_required',
]);
const NEW_TIME_OPTIONS = [
  { value: true, label: 'New time' },
  { value: false, label: 'Not set yet' },
];

interface FormProps {
  form: Form<CheckInFormValues>;
}

/** Asks only what the chosen outcome needs. */
export function CheckInFields({ form, context }: FormProps & { context: CheckInContext }): ReactElement {
  const { outcome, hasDriven } = form.values;
  return (
    <>
      {outcome === 'rescheduled' && <NewTimeCard form={form} />}
      <ListCard>
        {outcome === 'completed' ? (
          <ActCountRow context={context} {...form.bindField('actCount')} />
        ) : (
          <SwitchRow title="I drove there" {...form.bindField('hasDriven')} />
        )}
        {hasDriven && <DriveFields form={form} context={context} />}
      </ListCard>
      {outcome === 'completed' && <DocumentsCard form={form} />}
      {canChargeFees(form.values) && <FeesCard form={form} />}
    </>
  );
}

function NewTimeCard({ form: { values, bindField, setValues } }: FormProps): ReactElement {
  return (
    <Card gap="s">
      <Text variant="bodyStrong">When is it now?</Text>
      <ChipGroup label="When is it now?" options={NEW_TIME_OPTIONS} {...bindField('hasNewTime')} />
      {values.hasNewTime && (
        <Columns>
          <DateField label="Date" {...bindField('newDate')} />
          <TimeField label="Time" {...bindField('newTime')} onClear={() => setValues({ newTime: null })} />
        </Columns>
      )}
    </Card>
  );
}

function DocumentsCard({ form: { values, bindField } }: FormProps): ReactElement {
  return (
    <Card gap="s">
      <Text variant="bodyStrong">Where are the documents?</Text>
      <ChipGroup
        label="Where are the documents?"
        options={DOCUMENTS_OPTIONS}
        {...bindField('documentsStatus')}
      />
      {values.documentsStatus === 'shipped' && <TrackingNumberField {...bindField('trackingNumber')} />}
    </Card>
  );
}

function FeesCard({ form: { bindField } }: FormProps): ReactElement {
  return (
    <Card>
      <Text variant="bodyStrong">Are you owed anything?</Text>
      <Columns>
        <TextField label="Trip fee" kind="money" {...bindField('tripFee')} />
        <TextField label="Print fee" kind="money" {...bindField('printFee')} />
      </Columns>
    </Card>
  );
}
