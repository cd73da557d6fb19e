import type { ReactElement } from 'react';

import { Box, Section, Text, Timeline } from '../../components/ui';
import { formatShortDate, formatTime } from '../../domain/dates';
import { buildHistory, type FieldChange } from '../../domain/journal/history';
import { useToday } from '../../hooks/useNow';
import type { JournalVersion } from '../../types/api';

export function EntryHistory({ chain }: { chain: readonly JournalVersion[] }): ReactElement {
  const today = useToday();
  const items = buildHistory(chain).map(({ version, action, recordedAt, summary, changes }) => ({
    id: version.id,
    title: `v${version.version} · ${action} ${formatShortDate(recordedAt, today)}, ${formatTime(recordedAt)}`,
    detail: summary,
    content: changes.map(change => <FieldChangeRow key={change.label} {...change} />),
  }));
  return (
    <Section title="History">
      <Timeline items={items.reverse()} />
    </Section>
  );
}

function FieldChangeRow({ label, before, after }: FieldChange): ReactElement {
  return (
    <Box mt="s" px="m" py="s" borderRadius="small" bg="surfaceMuted">
      <Text variant="caption">
        {label}:{' '}
        <Text variant="caption" textDecorationLine="line-through">
          {before}
        </Text>{' '}
        → <Text variant="captionStrong">{after}</Text>
      </Text>
    </Box>
  );
}
