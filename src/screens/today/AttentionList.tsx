import { type ReactElement, useState } from 'react';

import { Button, IconTile, ListCard, ListRow, Section } from '../../components/ui';
import { useBillingPrompts } from './useBillingPrompts';
import { useJournalPrompts } from './useJournalPrompts';
import { useSigningPrompts } from './useSigningPrompts';

/** Each source shows this many prompts until the list is expanded, so that none hides the others. */
const COLLAPSED_PROMPT_COUNT = 3;

/** What needs the agent now. Today and the Assistant both show it. It is absent when nothing does. */
export function AttentionList({ title }: { title: string }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const promptGroups = [useSigningPrompts(), useBillingPrompts(), useJournalPrompts()];
  const prompts = promptGroups.flatMap(group =>
    isExpanded ? group : group.slice(0, COLLAPSED_PROMPT_COUNT),
  );
  const hiddenCount = promptGroups.flat().length - prompts.length;
  if (prompts.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={
        hiddenCount > 0 ? { label: `${hiddenCount} more`, onPress: () => setIsExpanded(true) } : undefined
      }
    >
      <ListCard>
        {prompts.map(({ key, icon, tone, actionLabel, ...row }) => (
          <ListRow
            key={key}
            {...row}
            leading={<IconTile name={icon} tone={tone} />}
            action={
              actionLabel !== undefined && (
                <Button label={actionLabel} variant="tinted" size="small" onPress={row.onPress} />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
