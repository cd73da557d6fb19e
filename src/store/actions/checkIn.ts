import { updateRow } from '../../domain/changes';
import type { CheckInInput } from '../../domain/checkIn/checkInForm';
import type { AppointmentKey } from '../../domain/checkIn/checkInIds';
import { buildCheckInChanges, planCheckIn } from '../../domain/checkIn/checkInPlan';
import { isAppointmentOpen } from '../../domain/checkIn/checkInContext';
import { getOrderChecklist } from '../../domain/checkIn/checklists';
import {
  buildUndoChanges,
  canUndoCheckIn,
  listDependentRowIds,
  type SavedCheckIn,
} from '../../domain/checkIn/savedCheckIn';
import { getSigningName } from '../../domain/orders/signerNames';
import { UserError } from '../../domain/UserError';
import { selectCheckInContext, selectOrderRecords } from '../selectors/checkIn';
import type { AppThunk } from '../store';
import { requireRow } from './requireRow';

/** appointment is the one that the form opened on. Saving it a second time is refused. */
export function saveCheckIn(appointment: AppointmentKey, input: CheckInInput): AppThunk<SavedCheckIn> {
  return (_dispatch, getState, { replica, services }) => {
    const now = services.clock.now();
    const context = requireRow(selectCheckInContext(getState(), appointment.id, now), 'order');
    const { order } = context.summary;
    if (!isAppointmentOpen(appointment, order)) {
      throw new UserError('This signing is already checked in.');
    }
    const previousRowIds = listDependentRowIds(requireRow(selectOrderRecords(getState(), order.id), 'order'));
    const plan = planCheckIn(context, input, now);
    replica.commit(`Checked in ${getSigningName(order.signerNames)}`, buildCheckInChanges(plan, now));
    return { plan, previousRowIds };
  };
}

export function undoCheckIn(checkIn: SavedCheckIn): AppThunk {
  return (_dispatch, getState, { replica, services }) => {
    const records = requireRow(selectOrderRecords(getState(), checkIn.plan.appointment.id), 'order');
    if (!canUndoCheckIn(checkIn, records)) {
      throw new UserError('This order has changed since its check-in, so that can’t be undone.');
    }
    replica.commit(
      `Undid the ${getSigningName(records.summary.order.signerNames)} check-in`,
      buildUndoChanges(checkIn.plan, records, services.clock.now()),
    );
  };
}

export function setChecklistItem(orderId: string, itemIndex: number, done: boolean): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const { orders, checklistTemplates } = getState().tables;
    const order = requireRow(orders.byId.get(orderId), 'order');
    const checklist = getOrderChecklist(order, checklistTemplates.byId.values()).map((item, index) =>
      index === itemIndex ? { ...item, done } : item,
    );
    replica.commit(`Updated the ${getSigningName(order.signerNames)} checklist`, [
      updateRow('orders', order, { checklist }),
    ]);
  };
}
