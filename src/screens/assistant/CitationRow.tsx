import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { Icon, IconTile, ROW_LAYOUT, RowContent, Touchable } from '../../components/ui';
import { useToday } from '../../hooks/useNow';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useAppSelector } from '../../hooks/useStore';
import { selectCitation } from './citation';

/** A cited record as it is now. It opens that record. */
export function CitationRow({
  recordId,
  isCompact,
}: {
  recordId: string;
  isCompact?: boolean;
}): ReactElement {
  const today = useToday();
  const { icon, tone, ...text } = useAppSelector(
    state => selectCitation(state, recordId, today),
    shallowEqual,
  );
  const openRecord = useOpenRecord(recordId);
  return (
    <Touchable {...ROW_LAYOUT} py={isCompact ? 'xs' : 'm'} disabled={!openRecord} onPress={openRecord}>
      <RowContent
        {...text}
        leading={<IconTile name={icon} tone={tone} />}
        trailing={openRecord && <Icon name="chevron-right" color="textSecondary" />}
      />
    </Touchable>
  );
}
