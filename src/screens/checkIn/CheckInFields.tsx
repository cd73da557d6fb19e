import type { ReactElement } from 'react';

import { DateField, type Form, TextField, TimeField } from '../../components/form';
import { Card, ChipGroup, Columns, ListCard, SwitchRow, Text, toOptions } from '../../components/ui';
import type { CheckInContext } from '../../domain/checkIn/checkInContext';
import {
  canChargeFees,
  type CheckInFormValues,
  listDocumentsChoices,
} from '../../domain/checkIn/checkInForm';
import { DOCUMENTS_STATUS_LABELS } from '../../domain/orders/orderLabels';
import type { Order } from '../../types/api';
import { ActCountRow } from './ActCountRow';
import { DriveFields } from './DriveFields';
import { TrackingNumberField } from './TrackingNumberField';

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
      {outcome === 'completed' && <DocumentsCard form={form} order={context.summary.order} />}
      {canChargeFees(form.values) && <FeesCard form={form} />}
    </>
  );
}

function NewTimeCard({ form: { values, bindField, setValues } }: FormProps): ReactElement {
  return (
    <Card gap="s">
      <Text variant="bodyStrong">When is the new appointment?</Text>
      <ChipGroup
        label="When is the new appointment?"
        options={NEW_TIME_OPTIONS}
        {...bindField('hasNewTime')}
      />
      {values.hasNewTime && (
        <Columns>
          <DateField label="Date" placeholder="Pick" {...bindField('newDate')} />
          <TimeField
            label="Time"
            placeholder="Pick"
            {...bindField('newTime')}
            onClear={() => setValues({ newTime: null })}
          />
        </Columns>
      )}
    </Card>
  );
}

function DocumentsCard({ form: { values, bindField }, order }: FormProps & { order: Order }): ReactElement {
  return (
    <Card gap="s">
      <Text variant="bodyStrong">Where are the documents?</Text>
      <ChipGroup
        label="Where are the documents?"
        options={toOptions(DOCUMENTS_STATUS_LABELS, listDocumentsChoices(order))}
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
