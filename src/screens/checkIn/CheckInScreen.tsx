import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState, MissingRecordScreen } from '../../components/common';
import { useDiscardGuard, useForm } from '../../components/form';
import { Box, Button, Screen, Text } from '../../components/ui';
import { type CheckInContext, isAppointmentOpen } from '../../domain/checkIn/checkInContext';
import {
  createCheckInSchema,
  getInitialCheckInValues,
  getOutcomeValues,
} from '../../domain/checkIn/checkInForm';
import { planCheckIn } from '../../domain/checkIn/checkInPlan';
import { describeCheckInPlan } from '../../domain/checkIn/checkInPreview';
import type { SavedCheckIn } from '../../domain/checkIn/savedCheckIn';
import { toCalendarDate } from '../../domain/dates';
import { getSigningName } from '../../domain/orders/signerNames';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector, useRow } from '../../hooks/useStore';
import { saveCheckIn } from '../../store/actions/checkIn';
import { selectCheckInContext } from '../../store/selectors/checkIn';
import type { ScreenProps } from '../../types/navigation';
import { CheckInFields } from './CheckInFields';
import { OutcomeTiles } from './OutcomeTiles';

export function CheckInScreen({ navigation, route }: ScreenProps<'CheckIn'>): ReactElement {
  const { orderId } = route.params;
  const now = useNow();
  const order = useRow('orders', orderId);
  const [initialOrder] = useState(order);
  // A selector runs during the save, before the next render, so it checks the order itself to skip that work.
  const context = useAppSelector(state => {
    const currentOrder = state.tables.orders.byId.get(orderId);
    const isOpen = currentOrder && isAppointmentOpen(initialOrder ?? currentOrder, currentOrder);
    return isOpen ? selectCheckInContext(state, orderId, now) : undefined;
  });
  if (!order) {
    return <MissingRecordScreen title="Check-in" noun="order" />;
  }
  if (context) {
    return <CheckInForm context={context} now={now} />;
  }
  return (
    <Screen title="Check-in" navigationButton="close">
      <EmptyState
        title="Already checked in"
        message={`How ${getSigningName(order.signerNames)} went is already saved, perhaps from another device.`}
        action={{ label: 'View the order', onPress: () => navigation.replace('OrderDetail', { orderId }) }}
      />
    </Screen>
  );
}

function CheckInForm({ context, now }: { context: CheckInContext; now: number }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isJournalLoaded = useAppSelector(state => state.sync.isJournalLoaded);
  const { order } = context.summary;
  const schema = useMemo(() => createCheckInSchema(context), [context]);
  const form = useForm({
    initialValues: getInitialCheckInValues(context),
    schema,
    onSubmit: input => showResult(dispatch(saveCheckIn(order, input))),
  });
  useDiscardGuard(form);

  /** The result replaces this screen, and Appointment mode when the check-in came from there. */
  function showResult(params: SavedCheckIn): void {
    navigation.dispatch(state => {
      const closedRouteCount = state.routes.at(-2)?.name === 'Appointment' ? 2 : 1;
      const routes = [...state.routes.slice(0, -closedRouteCount), { name: 'CheckInResult', params }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  const input = schema.safeParse(form.values).data;
  // Drafts made before the journal has loaded could repeat entries that the order already has.
  const isWaitingForJournal = form.values.outcome === 'completed' && !isJournalLoaded;
  return (
    <Screen
      title="Check-in"
      navigationButton="close"
      footer={<Button label="Save check-in" isBusy={isWaitingForJournal} onPress={form.submit} />}
    >
      <Box>
        <Text role="heading" variant="title">
          How did {getSigningName(order.signerNames)} go?
        </Text>
        <Text variant="caption">Completed, rescheduled, no-show or cancelled?</Text>
      </Box>
      <OutcomeTiles
        value={form.values.outcome}
        onChange={outcome => form.setValues(getOutcomeValues(outcome))}
      />
      <CheckInFields form={form} context={context} />
      {input && (
        <Box gap="xs" px="l" py="m" borderRadius="card" bg="surfaceMuted">
          <Text variant="label">Saving will</Text>
          <Text variant="caption" color="text">
            {describeCheckInPlan(planCheckIn(context, input, now), toCalendarDate(now))}
          </Text>
        </Box>
      )}
    </Screen>
  );
}
