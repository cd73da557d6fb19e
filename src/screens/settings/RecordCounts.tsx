import type { ReactElement } from 'react';

import { Box, Columns, Section, StatTile } from '../../components/ui';
import { formatNumber } from '../../domain/numbers';
import { useAppSelector } from '../../hooks/useStore';
import { selectExportedAttachments } from '../../store/selectors/exportAll';
import type { RecordType } from '../../types/api';

/** What the account holds, as Export all and Delete account show it. */
export function RecordCounts({ title }: { title: string }): ReactElement {
  const tables = useAppSelector(state => state.tables);
  const attachments = useAppSelector(selectExportedAttachments);
  const formatRowCount = (type: RecordType): string => formatNumber(tables[type].byId.size);
  return (
    <Section title={title}>
      <Box gap="s">
        <Columns>
          <StatTile label="Orders" value={formatRowCount('orders')} />
          <StatTile label="Journal" value={formatRowCount('journalEntries')} />
          <StatTile label="Invoices" value={formatRowCount('invoices')} />
        </Columns>
        <Columns>
          <StatTile label="Trips" value={formatRowCount('trips')} />
          <StatTile label="Expenses" value={formatRowCount('expenses')} />
          <StatTile label="Files" value={formatNumber(attachments.length)} />
        </Columns>
      </Box>
    </Section>
  );
}
