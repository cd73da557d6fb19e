import { type ReactElement, useMemo } from 'react';

import { MissingRecordScreen } from '../../components/common';
import { Banner, GroupedList, Screen } from '../../components/ui';
import { useRow } from '../../hooks/useStore';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { ScreenProps } from '../../types/navigation';
import { CitationRow } from './CitationRow';

const TITLE = 'Records used';
const CITATION_LIMIT = FIELD_LIMITS.AssistantMessage.citedIds;

export function CitationsScreen({ route }: ScreenProps<'AssistantCitations'>): ReactElement {
  const citedIds = useRow('assistantMessages', route.params.messageId)?.citedIds;
  const groups = useMemo(
    () => [{ key: 'citations', items: (citedIds ?? []).map(id => ({ id })) }],
    [citedIds],
  );
  if (!citedIds) {
    return <MissingRecordScreen title={TITLE} noun="answer" />;
  }
  return (
    <Screen title={TITLE} isScrollable={false}>
      <GroupedList
        groups={groups}
        getKey={({ id }) => id}
        renderItem={({ id }) => <CitationRow recordId={id} />}
        header={
          citedIds.length === CITATION_LIMIT && (
            <Banner
              tone="info"
              icon="info-outline"
              title={`These are the latest ${CITATION_LIMIT}`}
              message="The answer counts every record that matches."
            />
          )
        }
      />
    </Screen>
  );
}
