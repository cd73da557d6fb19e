import { type ReactElement, useState } from 'react';

import { PickerField, SearchSheet } from '../../components/form';
import { DateTile, ListRow } from '../../components/ui';
import { formatSignerNames } from '../../domain/orders/signerNames';
import { filterByQuery, joinDetails } from '../../domain/text';
import { useAppSelector, useRow } from '../../hooks/useStore';
import { getOrderSearchText } from '../../store/selectors/orderList';
import { selectOrderSummaries } from '../../store/selectors/orders';

interface OrderFieldProps {
  value: string | null;
  onChange(orderId: string | null): void;
  hint?: string;
}

/** Links a trip or an expense to an order, or to none. It is absent while there is no order to pick. */
export function OrderField({ value, onChange, hint }: OrderFieldProps): ReactElement | null {
  const orders = useAppSelector(selectOrderSummaries);
  const linkedOrder = useRow('orders', value);
  const [isOpen, setIsOpen] = useState(false);
  if (orders.length === 0) {
    return null;
  }

  function chooseOrder(orderId: string): void {
    setIsOpen(false);
    onChange(orderId);
  }

  return (
    <>
      <PickerField
        label="Order"
        text={
          linkedOrder ? joinDetails(formatSignerNames(linkedOrder.signerNames), linkedOrder.fileNumber) : null
        }
        placeholder="Link an order (optional)"
        hint={hint}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <SearchSheet
          title="Order"
          placeholder="Signer, company or file number"
          listItems={query => [...filterByQuery(orders, query, getOrderSearchText)].reverse()}
          getKey={({ order }) => order.id}
          renderItem={({ order, company }) => (
            <ListRow
              title={formatSignerNames(order.signerNames)}
              subtitle={joinDetails(company?.name, order.fileNumber)}
              leading={<DateTile date={order.startsAt ?? order.appointmentDate} />}
              onPress={() => chooseOrder(order.id)}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
