import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingRecordScreen, useContactActions } from '../../components/common';
import {
  Banner,
  Button,
  Card,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  Text,
} from '../../components/ui';
import { buildOnMyWayMessage, getLastDayToCancel, hasRightToCancel } from '../../domain/checkIn/appointment';
import { formatDate, formatRelativeDateTime, formatShortDate } from '../../domain/dates';
import { DOCUMENT_TYPE_LABELS } from '../../domain/orders/orderLabels';
import { getServiceDate, isOpenOrder } from '../../domain/orders/orderStatus';
import { formatSignerNames, getSigningName } from '../../domain/orders/signerNames';
import { formatCount, joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector, useChildRows, useRow } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors/profile';
import type { Order } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { OrderDocuments } from '../attachments/OrderDocuments';
import { AddressCard } from './AddressCard';
import { AppointmentChecklist } from './AppointmentChecklist';

/** Everything needed on the way to a signing and at its table. */
export function AppointmentScreen({ navigation, route }: ScreenProps<'Appointment'>): ReactElement {
  const { orderId } = route.params;
  const today = useToday();
  const order = useRow('orders', orderId);
  const company = useRow('companies', order?.companyId);
  if (!order) {
    return <MissingRecordScreen title="Appointment" noun="order" />;
  }
  const footer = isOpenOrder(order) ? (
    <Button label="I’m done" icon="check" onPress={() => navigation.navigate('CheckIn', { orderId })} />
  ) : (
    <Button label="View the order" onPress={() => navigation.replace('OrderDetail', { orderId })} />
  );
  return (
    <Screen
      title={getSigningName(order.signerNames)}
      overline={order.startsAt ? formatRelativeDateTime(order.startsAt, today) : 'No time yet'}
      navigationButton="close"
      actions={order.signerPhone !== '' && <SignerContactButtons order={order} />}
      footer={footer}
    >
      <AddressCard order={order} />
      <Card gap="xxs" py="m">
        <Text variant="bodyStrong">{formatSignerNames(order.signerNames)}</Text>
        <Text variant="caption">
          {joinDetails(DOCUMENT_TYPE_LABELS[order.docType], company?.name, order.fileNumber)}
        </Text>
        {order.notes !== '' && (
          <Text mt="xs" selectable>
            {order.notes}
          </Text>
        )}
      </Card>
      <OrderDocuments orderId={orderId} isEditable={false} />
      <AppointmentChecklist order={order} />
      {hasRightToCancel(order.docType) && order.startsAt !== null && <RightToCancelBanner order={order} />}
      <JournalLink orderId={orderId} />
    </Screen>
  );
}

function SignerContactButtons({ order }: { order: Order }): ReactElement {
  const { callPhone, textPhone } = useContactActions();
  const agentName = useAppSelector(state => selectProfile(state).displayName);
  return (
    <>
      <IconButton icon="call" label="Call the signer" onPress={() => callPhone(order.signerPhone)} />
      <IconButton
        icon="chat"
        label="Text that I’m on my way"
        onPress={() => textPhone(order.signerPhone, buildOnMyWayMessage(order, agentName))}
      />
    </>
  );
}

function RightToCancelBanner({ order }: { order: Order }): ReactElement {
  const today = useToday();
  const signingDate = getServiceDate(order);
  return (
    <Banner
      tone="info"
      icon="event"
      title={`Last day to cancel: ${formatDate(getLastDayToCancel(signingDate), 'EEE, MMM d, yyyy')}`}
      message={`If signed ${formatShortDate(signingDate, today)}. This is only an aid: the lender’s notice governs.`}
    />
  );
}

function JournalLink({ orderId }: { orderId: string }): ReactElement {
  const navigation = useNavigation();
  const entryCount = useChildRows('journalEntries', orderId).length;
  return (
    <ListCard>
      <ListRow
        title="Journal"
        subtitle={
          entryCount > 0
            ? `${formatCount(entryCount, 'act')} recorded`
            : 'Record acts while the ID is in hand'
        }
        leading={<IconTile name="menu-book" tone="purple" />}
        onPress={() => navigation.navigate('JournalDrafts', { orderId })}
      />
    </ListCard>
  );
}
