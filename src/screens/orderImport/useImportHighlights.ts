import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { listKeys } from '../../domain/collections';
import type { OrderFormValues } from '../../domain/orders/orderForm';

type FieldName = keyof OrderFormValues;

interface ImportHighlights {
  /** The fields that the confirmation changed, and that the user has neither confirmed nor edited. */
  fieldNames: FieldName[];
  confirmFields(fieldNames: FieldName[]): void;
}

/** previousValues are those of the order that the confirmation updates, if any. */
export function useImportHighlights(
  values: OrderFormValues,
  importedValues: Partial<OrderFormValues>,
  previousValues: OrderFormValues | undefined,
): ImportHighlights {
  const [confirmedNames, setConfirmedNames] = useState<FieldName[]>([]);
  return {
    fieldNames: listKeys(values).filter(
      name =>
        shallowEqual(values[name], importedValues[name]) &&
        !shallowEqual(values[name], previousValues?.[name] ?? null) &&
        !confirmedNames.includes(name),
    ),
    confirmFields: fieldNames => setConfirmedNames(names => [...names, ...fieldNames]),
  };
}
