import { type ReactElement, useState } from 'react';

import { ChipField, DateField, type Form, TextField, TimeField } from '../../components/form';
import { Columns, toOptions } from '../../components/ui';
import type { CompanyChoice } from '../../domain/companies/company';
import { formatDuration } from '../../domain/dates';
import { formatPlainMoney } from '../../domain/money';
import { DEFAULT_DUE_BACK_TIME, type OrderFormValues } from '../../domain/orders/orderForm';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { selectSuggestedFee } from '../../store/selectors/companies';
import { selectOrderSummary } from '../../store/selectors/orders';
import { CompanyField } from '../companies/CompanyField';
import { DuplicateFileWarning, OverdueCompanyWarning, ScheduleNotice } from './OrderWarnings';

const DOCUMENT_TYPE_OPTIONS = toOptions(DOCUMENT_TYPE_LABELS);
const DURATION_OPTIONS = [15, 30, 45, 60, 90, 120, 180].map(value => ({
  value,
  label: formatDuration(value),
}));
const FEE_HINTS = { lastOrder: 'Their last fee', default: 'Your default fee', user: undefined };

interface OrderFieldsProps {
  form: Form<OrderFormValues>;
  /** The order being edited, if any. */
  orderId: string | undefined;
  /** False while the fee is a suggestion, which follows the chosen company. */
  isFeeAgreed: boolean;
  /** Highlights each field for which it returns a handler. */
  getConfirmHandler?(name: keyof OrderFormValues): (() => void) | undefined;
}

export function OrderFields({
  form,
  orderId,
  isFeeAgreed,
  getConfirmHandler,
}: OrderFieldsProps): ReactElement {
  const store = useAppStore();
  const { values, setValues } = form;
  const bindField: typeof form.bindField = name => ({
    ...form.bindField(name),
    onConfirm: getConfirmHandler?.(name),
  });
  const [feeSource, setFeeSource] = useState<keyof typeof FEE_HINTS>(() =>
    isFeeAgreed ? 'user' : selectSuggestedFee(store.getState(), values.company?.id).source,
  );
  const isFeeInvoiced = useAppSelector(state =>
    selectOrderSummary(state, orderId ?? '')?.charges.some(charge => !charge.fee && charge.invoice),
  );

  function chooseCompany(company: CompanyChoice): void {
    setValues({ company });
    if (feeSource !== 'user') {
      const { feeCents, source } = selectSuggestedFee(store.getState(), company.id);
      setValues({ fee: formatPlainMoney(feeCents) });
      setFeeSource(source);
    }
  }

  function enterFee(fee: string): void {
    setValues({ fee });
    setFeeSource('user');
  }

  return (
    <>
      <CompanyField {...bindField('company')} onChange={chooseCompany} />
      <OverdueCompanyWarning company={values.company} />
      <TextField
        label="Signers"
        kind="name"
        placeholder="Names, separated by commas"
        {...bindField('signerNames')}
      />
      <TextField
        label="Signing address"
        kind="address"
        placeholder="Street, city, state and ZIP"
        {...bindField('address')}
      />
      <Columns>
        <DateField
          label="Date"
          {...bindField('date')}
          onClear={() => setValues({ date: null, time: null })}
        />
        <TimeField label="Time" {...bindField('time')} onClear={() => setValues({ time: null })} />
      </Columns>
      <ScheduleNotice values={values} orderId={orderId} />
      <Columns>
        <TextField
          label="Fee"
          kind="money"
          hint={isFeeInvoiced ? 'Its invoice won’t change' : FEE_HINTS[feeSource]}
          {...bindField('fee')}
          onChange={enterFee}
        />
        <TextField label="File number" kind="code" {...bindField('fileNumber')} />
      </Columns>
      <DuplicateFileWarning fileNumber={values.fileNumber} orderId={orderId} />
      <ChipField label="Document type" options={DOCUMENT_TYPE_OPTIONS} {...bindField('docType')} />
      <ChipField label="Length" options={DURATION_OPTIONS} isScrollable {...bindField('durationMinutes')} />
      <Columns>
        <DateField
          label="Documents due back"
          placeholder="Add a deadline"
          {...bindField('dueBackDate')}
          onChange={dueBackDate =>
            setValues({ dueBackDate, dueBackTime: values.dueBackTime ?? DEFAULT_DUE_BACK_TIME })
          }
          onClear={() => setValues({ dueBackDate: null, dueBackTime: null })}
        />
        {values.dueBackDate !== null && <TimeField label="Due by" {...bindField('dueBackTime')} />}
      </Columns>
      <TextField label="Signer’s phone" kind="phone" {...bindField('signerPhone')} />
      <TextField
        label="Notes"
        kind="multiline"
        placeholder="Gate code, ink color, scanbacks…"
        {...bindField('notes')}
      />
    </>
  );
}
