import { type ReactElement, useState } from 'react';

import { RowSyncBanner } from '../../components/common';
import {
  Avatar,
  Box,
  FeatureCard,
  IconTile,
  LabeledGroup,
  ListCard,
  ListRow,
  Row,
  Screen,
  Text,
  Button,
} from '../../components/ui';
import { findState } from '../../constants/states';
import { formatRateDollars, getCentsPerMile } from '../../domain/mileage/rates';
import { formatShortMoney } from '../../domain/money';
import { formatSequenceNumber } from '../../domain/profile/invoiceNumbering';
import { joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectMileageRates, selectProfile } from '../../store/selectors/profile';
import { selectNextInvoiceNumber } from '../../store/selectors/settings';
import type { Profile } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { ThemeField } from '../onboarding/ProfileFields';
import { useSignOut } from '../sync/useSignOut';
import { InvoiceNumberSheet } from './InvoiceNumberSheet';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const today = useToday();
  const signOut = useSignOut();
  const profile = useAppSelector(selectProfile);
  const centsPerMile = useAppSelector(state => getCentsPerMile(selectMileageRates(state), today));
  const nextInvoiceNumber = useAppSelector(selectNextInvoiceNumber);
  const [isNumberSheetOpen, setIsNumberSheetOpen] = useState(false);
  return (
    <Screen title="Settings">
      <RowSyncBanner rowId={profile.id} />
      <ProfileCard profile={profile} onEdit={() => navigation.navigate('ProfileForm')} />
      <ThemeField />
      <LabeledGroup title="Your business">
        <ListCard>
          <ListRow
            title="Business details"
            subtitle={profile.businessName || 'Shown on your invoices'}
            leading={<IconTile name="storefront" tone="info" />}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
          <ListRow
            title="Next invoice number"
            subtitle={formatSequenceNumber(nextInvoiceNumber)}
            leading={<IconTile name="receipt-long" tone="info" />}
            onPress={() => setIsNumberSheetOpen(true)}
          />
          <ListRow
            title="Mileage rates"
            subtitle={`$${formatRateDollars(centsPerMile)} a mile today`}
            leading={<IconTile name="directions-car" tone="warning" />}
            onPress={() => navigation.navigate('MileageRates')}
          />
          <ListRow
            title="Checklists"
            subtitle="One for each kind of signing"
            leading={<IconTile name="checklist" tone="primary" />}
            onPress={() => navigation.navigate('ChecklistTemplates')}
          />
          <ListRow
            title="Journal requirements"
            subtitle={findState(profile.homeState)?.name}
            leading={<IconTile name="gavel" tone="purple" />}
            onPress={() => navigation.navigate('JournalRequirements')}
          />
        </ListCard>
      </LabeledGroup>
      <LabeledGroup title="Notifications">
        <NotificationSettings />
      </LabeledGroup>
      <LabeledGroup title="Your data">
        <ListCard>
          <ListRow
            title="Export all"
            subtitle="Every record, photo and document"
            leading={<IconTile name="download" tone="info" />}
            onPress={() => navigation.navigate('ExportAll')}
          />
          <ListRow title="Sign out" leading={<IconTile name="logout" tone="neutral" />} onPress={signOut} />
          <ListRow
            title="Delete account"
            titleColor="danger"
            leading={<IconTile name="delete-forever" tone="danger" />}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </LabeledGroup>
      {isNumberSheetOpen && (
        <InvoiceNumberSheet nextNumber={nextInvoiceNumber} onClose={() => setIsNumberSheetOpen(false)} />
      )}
    </Screen>
  );
}

function ProfileCard({ profile, onEdit }: { profile: Profile; onEdit(): void }): ReactElement {
  const feeText = `${formatShortMoney(profile.defaultFeeCents)} default fee`;
  return (
    <FeatureCard>
      <Row>
        <Avatar name={profile.displayName} size={56} />
        <Box flex={1}>
          <Text variant="figure" color="onFeature" numberOfLines={2}>
            {profile.displayName}
          </Text>
          <Text variant="caption" color="onFeatureSecondary" numberOfLines={1}>
            {profile.authSubject}
          </Text>
          <Text variant="caption" color="onFeatureSecondary">
            {joinDetails(findState(profile.homeState)?.name, feeText)}
          </Text>
        </Box>
      </Row>
      <Button label="Edit profile" icon="edit" variant="featureMuted" size="small" onPress={onEdit} />
    </FeatureCard>
  );
}
