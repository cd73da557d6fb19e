import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { formatDateTimePhrase, formatRelativeDateTime, toCalendarDate } from '../../domain/dates';
import { getSigningName } from '../../domain/orders/signerNames';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectAgenda } from '../../store/selectors/orders';
import type { Prompt } from './prompt';

/** Returns the pending check-ins, then the documents to return. */
export function useSigningPrompts(): Prompt[] {
  const navigation = useNavigation();
  const now = useNow();
  const today = toCalendarDate(now);
  const pendingCheckIns = useAppSelector(state => selectAgenda(state, now).pendingCheckIns, shallowEqual);
  const documentsToReturn = useAppSelector(state => selectAgenda(state, now).documentsToReturn, shallowEqual);

  const checkInPrompts = pendingCheckIns.map(({ order }): Prompt => ({
    key: `checkIn:${order.id}`,
    icon: 'how-to-reg',
    tone: 'primary',
    title: `How did ${getSigningName(order.signerNames)} go?`,
    subtitle: order.startsAt === null ? '' : formatRelativeDateTime(order.startsAt, today),
    actionLabel: 'Check in',
    onPress: () => navigation.navigate('CheckIn', { orderId: order.id }),
  }));

  const documentPrompts = documentsToReturn.map(
    ({ order: { id, signerNames, dueBackAt, documentsStatus } }): Prompt => {
      const signingName = getSigningName(signerNames);
      const isLate = dueBackAt !== null && Date.parse(dueBackAt) < now;
      return {
        key: `documents:${id}`,
        icon: 'local-shipping',
        tone: isLate ? 'danger' : 'warning',
        title:
          documentsStatus === 'with_me'
            ? `Return ${signingName} documents`
            : `${signingName} documents due back`,
        subtitle:
          dueBackAt === null
            ? 'Still with you'
            : `${isLate ? 'Were due' : 'Due'} ${formatDateTimePhrase(dueBackAt, today)}`,
        onPress: () => navigation.navigate('OrderDetail', { orderId: id, opensDocuments: true }),
      };
    },
  );

  return [...checkInPrompts, ...documentPrompts];
}
