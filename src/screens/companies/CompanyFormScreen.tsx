import { type ReactElement, useState } from 'react';

import { ChipField, TextField, useDiscardGuard, useForm } from '../../components/form';
import { Button, Screen, toOptions } from '../../components/ui';
import {
  buildCompanyValues,
  COMPANY_KIND_LABELS,
  createCompanySchema,
  isPrivateClient,
} from '../../domain/companies/company';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { saveCompany } from '../../store/actions/companies';
import { selectCompanies } from '../../store/selectors/companies';
import type { BillingMethod } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const BILLING_OPTIONS = toOptions<BillingMethod>({ email: 'By email', portal: 'Through their portal' });

export function CompanyFormScreen({ navigation, route }: ScreenProps<'CompanyForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const [initialCompany] = useState(useRow('companies', route.params.companyId));
  const companies = useAppSelector(selectCompanies);
  const values = initialCompany ?? { ...buildCompanyValues(''), kind: 'title' as const };
  const form = useForm({
    initialValues: { ...values, termsDays: String(values.termsDays) },
    schema: createCompanySchema(companies, initialCompany),
    onSubmit(output) {
      dispatch(saveCompany(output, initialCompany));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const isPortal = form.values.billingMethod === 'portal';

  return (
    <Screen
      title={initialCompany ? 'Edit company' : 'New company'}
      navigationButton="close"
      footer={<Button label="Save company" onPress={form.submit} />}
    >
      <TextField
        label="Name"
        kind="name"
        readOnly={isPrivateClient(initialCompany)}
        {...form.bindField('name')}
      />
      {!isPrivateClient(initialCompany) && (
        <>
          <ChipField label="Kind" options={toOptions(COMPANY_KIND_LABELS)} {...form.bindField('kind')} />
          <TextField label="Contact" kind="name" {...form.bindField('contactName')} />
          <TextField label="Phone" kind="phone" {...form.bindField('phone')} />
          <ChipField
            label="How you bill them"
            options={BILLING_OPTIONS}
            hint={isPortal ? 'No invoice to send. A signing counts as owed from its check-in.' : undefined}
            {...form.bindField('billingMethod')}
          />
          <TextField label="Billing email" kind="email" {...form.bindField('billingEmail')} />
        </>
      )}
      <TextField label="Payment terms" kind="integer" suffix="days" {...form.bindField('termsDays')} />
      <TextField label="Notes" kind="multiline" {...form.bindField('notes')} />
    </Screen>
  );
}
