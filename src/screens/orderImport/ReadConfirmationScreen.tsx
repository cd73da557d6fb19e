import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useCallback, useEffect } from 'react';

import { describeError, EmptyState } from '../../components/common';
import { Button, Screen } from '../../components/ui';
import { formatDate } from '../../domain/dates';
import { getServiceDate } from '../../domain/orders/orderStatus';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { joinDetails } from '../../domain/text';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { useTemporaryFile } from '../../hooks/useTemporaryFile';
import { ApiError, NetworkError } from '../../services/api';
import { readConfirmation } from '../../store/actions/orderImport';
import { selectOrderWithFileNumber } from '../../store/selectors/orders';
import type { Order } from '../../types/api';
import type { RootRoutes, ScreenProps } from '../../types/navigation';
import { ReadingProgress } from './ReadingProgress';
import { replaceImportScreens } from './replaceImportScreens';

const TITLE = 'New order';

/** Sends a confirmation to the server and opens the form. Leaving the screen cancels the request. */
export function ReadConfirmationScreen({ navigation, route }: ScreenProps<'ReadConfirmation'>): ReactElement {
  const { confirmation } = route.params;
  const dispatch = useAppDispatch();
  const {
    data: fields,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['confirmation', route.key],
    queryFn: ({ signal }) => dispatch(readConfirmation(confirmation, signal)),
    staleTime: Infinity,
    gcTime: 0,
  });
  const existingOrder = useAppSelector(state => selectOrderWithFileNumber(state, fields?.fileNumber ?? ''));
  const { keepFile } = useTemporaryFile('file' in confirmation ? confirmation.file : undefined);
  const openOrderForm = useCallback(
    (params: RootRoutes['ImportedOrder']) => {
      keepFile();
      navigation.dispatch(replaceImportScreens(params));
    },
    [keepFile, navigation],
  );

  useEffect(() => {
    if (fields && !existingOrder) {
      openOrderForm({ confirmation, fields });
    }
  }, [confirmation, existingOrder, fields, openOrderForm]);

  if (fields && existingOrder) {
    return (
      <ExistingOrderChoice
        order={existingOrder}
        onChoose={orderId => openOrderForm({ confirmation, fields, orderId })}
      />
    );
  }
  if (error && !isFetching) {
    const canRetry = error instanceof NetworkError || (error instanceof ApiError && error.isTransient);
    const backLabel = 'text' in confirmation ? 'Edit the text' : 'Choose another';
    const footer = (
      <>
        {canRetry ? (
          <Button label="Try again" icon="refresh" onPress={refetch} />
        ) : (
          <Button label={backLabel} onPress={navigation.goBack} />
        )}
        <Button
          label="Type it in instead"
          variant="secondary"
          onPress={() => openOrderForm({ confirmation, fields: null })}
        />
      </>
    );
    return (
      <Screen title={TITLE} footer={footer}>
        <EmptyState
          icon={canRetry ? 'cloud-off' : 'error-outline'}
          tone={canRetry ? 'warning' : 'danger'}
          title={canRetry ? 'Not read yet' : 'We couldn’t use that'}
          message={describeError(error)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} footer={<Button label="Cancel" variant="secondary" onPress={navigation.goBack} />}>
      <ReadingProgress confirmation={confirmation} />
    </Screen>
  );
}

/** onChoose receives the id of order to update it, or nothing to add another order. */
function ExistingOrderChoice({
  order,
  onChoose,
}: {
  order: Order;
  onChoose(orderId?: string): void;
}): ReactElement {
  const company = useRow('companies', order.companyId);
  const footer = (
    <>
      <Button label="Update that order" onPress={() => onChoose(order.id)} />
      <Button label="Add as a new order" variant="secondary" onPress={() => onChoose()} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <EmptyState
        icon="content-copy"
        tone="info"
        title="You have this file"
        message={joinDetails(
          order.fileNumber,
          formatSignerNames(order.signerNames),
          company?.name,
          formatDate(getServiceDate(order)),
        )}
      />
    </Screen>
  );
}
