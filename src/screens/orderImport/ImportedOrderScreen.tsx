import { type ReactElement, useState } from 'react';

import { useDiscardGuard, useForm } from '../../components/form';
import { Banner, Button, Screen } from '../../components/ui';
import { orderFormSchema, toOrderFormValues } from '../../domain/orders/orderForm';
import { toImportedValues } from '../../domain/orders/orderImport';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import { saveImportedOrder } from '../../store/actions/orderImport';
import { selectCompanies, selectSuggestedFee } from '../../store/selectors/companies';
import type { ScreenProps } from '../../types/navigation';
import { OrderFields } from '../orders/OrderFields';
import { ConfirmationButton, getConfirmationName } from './ConfirmationButton';
import { useImportHighlights } from './useImportHighlights';

/** The order form, filled in from a confirmation that is attached on save. */
export function ImportedOrderScreen({ navigation, route }: ScreenProps<'ImportedOrder'>): ReactElement {
  const { confirmation, fields, orderId } = route.params;
  const dispatch = useAppDispatch();
  useTemporaryFile('file' in confirmation ? confirmation.file : undefined);
  const companies = useAppSelector(selectCompanies);
  const [initialOrder] = useState(useRow('orders', orderId));
  const [initialCompany] = useState(useRow('companies', initialOrder?.companyId) ?? null);
  const [importedValues] = useState(() => (fields ? toImportedValues(fields, companies, initialOrder) : {}));
  const feeCents = useAppSelector(state => selectSuggestedFee(state, importedValues.company?.id).feeCents);
  const baseValues = toOrderFormValues(initialOrder ?? { feeCents }, initialCompany);
  const form = useForm({
    initialValues: { ...baseValues, ...importedValues },
    schema: orderFormSchema,
    async onSubmit(input) {
      const savedOrderId = await dispatch(saveImportedOrder(input, confirmation, initialOrder));
      navigation.replace('OrderDetail', { orderId: savedOrderId });
    },
  });
  useDiscardGuard({ isDirty: true, isSaved: form.isSaved });
  const { fieldNames, confirmFields } = useImportHighlights(
    form.values,
    importedValues,
    initialOrder && baseValues,
  );
  const hasHighlights = fieldNames.length > 0;
  const confirmationName = getConfirmationName(confirmation);
  return (
    <Screen
      title={initialOrder ? 'Update order' : 'New order'}
      navigationButton="close"
      actions={<ConfirmationButton confirmation={confirmation} />}
      footer={
        <Button
          label={hasHighlights ? 'Confirm and save' : 'Save order'}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {hasHighlights ? (
        <Banner
          tone="warning"
          icon="auto-awesome"
          title={initialOrder ? 'Check what changed' : 'Check the highlighted details'}
          message={`Read from ${confirmationName}`}
          actionLabel="Confirm all"
          onPress={() => confirmFields(fieldNames)}
        />
      ) : (
        <Banner
          tone="primary"
          icon="attach-file"
          title="Kept with the order"
          message={`Saving attaches ${confirmationName}`}
        />
      )}
      <OrderFields
        form={form}
        orderId={initialOrder?.id}
        isFeeAgreed={Boolean(initialOrder) || importedValues.fee !== undefined}
        getConfirmHandler={name => (fieldNames.includes(name) ? () => confirmFields([name]) : undefined)}
      />
    </Screen>
  );
}
