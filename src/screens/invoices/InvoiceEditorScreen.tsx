import { type ReactElement, useMemo, useState } from 'react';

import { DateField, TextField, useDiscardGuard, useForm } from '../../components/form';
import { Button, Columns, Screen } from '../../components/ui';
import { type CompanyChoice, isPrivateClient } from '../../domain/companies/company';
import { addCalendarDays, formatShortDate } from '../../domain/dates';
import {
  applyCompanyChoice,
  invoiceFormSchema,
  listAvailableCharges,
  termsDaysSchema,
  sumLineFormValues,
  toInvoiceFormValues,
} from '../../domain/invoices/invoiceForm';
import { formatMoney } from '../../domain/money';
import { useToday } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { saveInvoice } from '../../store/actions/invoices';
import { selectOrderSummaries } from '../../store/selectors/orders';
import type { ScreenProps } from '../../types/navigation';
import { CompanyField } from '../companies/CompanyField';
import { InvoiceLineFields } from './InvoiceLineFields';

export function InvoiceEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'InvoiceEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const companies = useAppSelector(state => state.tables.companies.byId);
  const orders = useAppSelector(selectOrderSummaries);
  const charges = useMemo(() => listAvailableCharges(orders, params.invoiceId), [orders, params.invoiceId]);
  const [initialInvoice] = useState(useRow('invoices', params.invoiceId));
  const [initialValues] = useState(() => {
    const company = companies.get(initialInvoice?.companyId ?? params.companyId ?? '');
    const values = toInvoiceFormValues(initialInvoice, company ?? null, today);
    return company && !initialInvoice ? applyCompanyChoice(values, company, charges) : values;
  });
  const form = useForm({
    initialValues,
    schema: invoiceFormSchema,
    onSubmit(input) {
      const invoiceId = dispatch(saveInvoice(input, initialInvoice));
      if (initialInvoice) {
        navigation.goBack();
      } else {
        navigation.replace('InvoiceDetail', { invoiceId });
      }
    },
  });
  useDiscardGuard(form);
  const { values, bindField } = form;
  const termsDays = termsDaysSchema.safeParse(values.termsDays).data;

  function chooseCompany(choice: CompanyChoice): void {
    if (choice.name !== values.company?.name) {
      form.setValues(applyCompanyChoice(values, companies.get(choice.id ?? '') ?? choice, charges));
    }
  }

  return (
    <Screen
      title={initialInvoice ? 'Edit invoice' : 'New invoice'}
      navigationButton="close"
      footer={
        <Button
          label={`Save invoice · ${formatMoney(sumLineFormValues(values.lines))}`}
          onPress={form.submit}
        />
      }
    >
      <CompanyField {...bindField('company')} onChange={chooseCompany} />
      {isPrivateClient(values.company) && (
        <>
          <TextField label="Client’s name" kind="name" {...bindField('recipientName')} />
          <TextField label="Client’s email" kind="email" {...bindField('recipientEmail')} />
        </>
      )}
      <Columns>
        <DateField label="Issue date" {...bindField('issueDate')} />
        <TextField
          label="Terms"
          kind="integer"
          suffix="days"
          hint={
            termsDays === undefined
              ? undefined
              : `Due ${formatShortDate(addCalendarDays(values.issueDate, termsDays), today)}`
          }
          {...bindField('termsDays')}
        />
      </Columns>
      <InvoiceLineFields form={form} charges={charges} />
      <TextField
        label="Notes"
        kind="multiline"
        placeholder="Printed on the invoice"
        {...bindField('notes')}
      />
    </Screen>
  );
}
