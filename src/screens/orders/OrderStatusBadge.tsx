import type { ReactElement } from 'react';

import { RowSyncBadge } from '../../components/common';
import { Badge, type IconName } from '../../components/ui';
import { type DisplayStatus, ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';
import type { OrderSummary } from '../../domain/orders/orderSummary';
import type { Tone } from '../../theme/colors';

export const ORDER_STATUS_STYLES: Record<DisplayStatus, { tone: Tone; icon: IconName }> = {
  accepted: { tone: 'neutral', icon: 'schedule' },
  scheduled: { tone: 'info', icon: 'event' },
  completed: { tone: 'purple', icon: 'check-circle' },
  paid: { tone: 'primary', icon: 'payments' },
  rescheduled: { tone: 'warning', icon: 'update' },
  no_show: { tone: 'danger', icon: 'person-off' },
  cancelled: { tone: 'neutral', icon: 'block' },
};

export function OrderStatusBadge({ summary: { order, status } }: { summary: OrderSummary }): ReactElement {
  return (
    <RowSyncBadge rowId={order.id}>
      <Badge label={ORDER_STATUS_LABELS[status]} tone={ORDER_STATUS_STYLES[status].tone} />
    </RowSyncBadge>
  );
}
