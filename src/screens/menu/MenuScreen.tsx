import type { ReactElement, ReactNode } from 'react';

import { SyncBanner } from '../../components/common';
import { ActionTile, Avatar, Columns, LabeledGroup, ListCard, ListRow, Screen } from '../../components/ui';
import { findState } from '../../constants/states';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors/profile';
import type { TabScreenProps } from '../../types/navigation';
import { useSyncSummary } from '../sync/useSyncSummary';
import { InvoicesTile, JournalTile } from './ShortcutTiles';

export function MenuScreen({ navigation }: TabScreenProps<'Menu'>): ReactElement {
  const profile = useAppSelector(selectProfile);
  const syncSummary = useSyncSummary();
  return (
    <Screen title="Menu" navigationButton="none">
      <SyncBanner />
      <ListCard>
        <ListRow
          title={profile.displayName}
          subtitle={joinDetails(findState(profile.homeState)?.name, syncSummary)}
          leading={<Avatar name={profile.displayName} size={48} />}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListCard>
      <MenuGroup title="Money">
        <InvoicesTile />
        <ActionTile
          label="Mileage & Expenses"
          icon="directions-car"
          tone="warning"
          onPress={() => navigation.navigate('MileageAndExpenses')}
        />
        <ActionTile
          label="Reports"
          icon="bar-chart"
          tone="primary"
          onPress={() => navigation.navigate('Reports')}
        />
      </MenuGroup>
      <MenuGroup title="Records">
        <JournalTile />
        <ActionTile
          label="Companies"
          icon="apartment"
          tone="info"
          onPress={() => navigation.navigate('Companies')}
        />
        <ActionTile
          label="Assistant"
          icon="auto-awesome"
          tone="warning"
          onPress={() => navigation.navigate('Assistant')}
        />
      </MenuGroup>
      <MenuGroup title="Account">
        <ActionTile
          label="Settings"
          icon="settings"
          tone="neutral"
          onPress={() => navigation.navigate('Settings')}
        />
        <ActionTile
          label="Sync"
          icon="cloud-done"
          tone="primary"
          onPress={() => navigation.navigate('Sync')}
        />
        <ActionTile
          label="Export all"
          icon="download"
          tone="info"
          onPress={() => navigation.navigate('ExportAll')}
        />
      </MenuGroup>
    </Screen>
  );
}

function MenuGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <LabeledGroup title={title}>
      <Columns minHeight={112}>{children}</Columns>
    </LabeledGroup>
  );
}
