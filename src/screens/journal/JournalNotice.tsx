import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/ui';
import { buildNotice } from '../../domain/journal/notice';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';

/** It cannot be dismissed. Once confirmed it is grey, because green would suggest that the app vouches for compliance. */
export function JournalNotice(): ReactElement {
  const navigation = useNavigation();
  const { isConfirmed, ...text } = buildNotice(useAppSelector(selectHomeStateRequirements), useToday());
  return (
    <Banner
      {...text}
      tone={isConfirmed ? 'neutral' : 'warning'}
      icon="gavel"
      onPress={() => navigation.navigate('JournalRequirements')}
    />
  );
}
