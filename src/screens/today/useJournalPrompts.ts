import { useNavigation } from '@react-navigation/native';

import { formatDate } from '../../domain/dates';
import { describeDraftGroup } from '../../domain/journal/draftGroup';
import { describeCommissionExpiry } from '../../domain/journal/requirements';
import { sumBy } from '../../domain/numbers';
import { formatCount } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraftGroups } from '../../store/selectors/journalDrafts';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import type { Prompt } from './prompt';

/** Returns a commission that is running out, and the drafts that are not in the journal yet. */
export function useJournalPrompts(): Prompt[] {
  const navigation = useNavigation();
  const today = useToday();
  const { commissionExpiresOn } = useAppSelector(selectHomeStateRequirements);
  const draftGroups = useAppSelector(selectDraftGroups);
  const expiryWarning = describeCommissionExpiry(commissionExpiresOn, today);
  const prompts: Prompt[] = [];

  if (commissionExpiresOn !== null && expiryWarning !== null) {
    prompts.push({
      key: 'commission',
      icon: 'workspace-premium',
      tone: commissionExpiresOn < today ? 'danger' : 'warning',
      title: expiryWarning,
      subtitle: `${formatDate(commissionExpiresOn)} · update it once renewed`,
      onPress: () => navigation.navigate('JournalRequirements'),
    });
  }
  if (draftGroups.length > 0) {
    const onlyGroup = draftGroups.length === 1 ? draftGroups[0] : undefined;
    const draftCount = sumBy(draftGroups, group => group.drafts.length);
    prompts.push({
      key: 'journalDrafts',
      icon: 'edit-note',
      tone: 'purple',
      title: `${formatCount(draftCount, 'journal draft')} to finish`,
      subtitle: onlyGroup
        ? describeDraftGroup(onlyGroup, today)
        : `From ${formatCount(draftGroups.length, 'signing')}`,
      actionLabel: 'Finish',
      onPress: () =>
        onlyGroup
          ? navigation.navigate('JournalDrafts', { orderId: onlyGroup.orderId })
          : navigation.navigate('Journal', {}),
    });
  }
  return prompts;
}
