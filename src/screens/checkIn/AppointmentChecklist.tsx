import type { ReactElement } from 'react';

import { useToast } from '../../components/common';
import { CheckRow, ListCard, Section } from '../../components/ui';
import { getOrderChecklist } from '../../domain/checkIn/checklists';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setChecklistItem } from '../../store/actions/checkIn';
import type { Order } from '../../types/api';

export function AppointmentChecklist({ order }: { order: Order }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { runAction } = useToast();
  const templatesById = useAppSelector(state => state.tables.checklistTemplates.byId);
  const items = getOrderChecklist(order, templatesById.values());
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title="Checklist" detail={`${items.filter(item => item.done).length} of ${items.length}`}>
      <ListCard>
        {items.map(({ label, done }, index) => (
          <CheckRow
            key={index}
            title={label}
            titleColor={done ? 'textSecondary' : 'text'}
            value={done}
            onChange={isDone => runAction(() => dispatch(setChecklistItem(order.id, index, isDone)))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
