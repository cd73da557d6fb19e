import type { ReactElement } from 'react';

import { type FieldBinding, TextField } from '../../components/form';
import { Badge } from '../../components/ui';
import { findCarrierName } from '../../domain/checkIn/carrier';

/** Shows the carrier when the number is recognized. Any other text is accepted too. */
export function TrackingNumberField(field: FieldBinding<string>): ReactElement {
  const carrierName = findCarrierName(field.value);
  return (
    <TextField
      label="Tracking number"
      kind="code"
      placeholder="Optional"
      suffix={carrierName && <Badge label={carrierName} tone="purple" />}
      {...field}
    />
  );
}
