import type { ReactElement } from 'react';

import { Icon, type IconName, Row, Text } from '../../components/ui';
import { describeChainStatus } from '../../domain/journal/verification';
import type { EntryVerification } from '../../store/actions/journalVerification';
import { type Tone, TONES } from '../../theme/colors';

interface ChainBadgeProps {
  verification: EntryVerification | undefined;
  hasFailed: boolean;
}

export function ChainBadge(props: ChainBadgeProps): ReactElement {
  const { label, icon, tone } = getAppearance(props);
  const { color, tint } = TONES[tone];
  return (
    <Row aria-live="polite" gap="xs" px="m" minHeight={34} borderRadius="round" bg={tint}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

function getAppearance({ verification, hasFailed }: ChainBadgeProps): {
  label: string;
  icon: IconName;
  tone: Tone;
} {
  if (!verification) {
    return { label: hasFailed ? 'Not checked' : 'Checking…', icon: 'shield', tone: 'neutral' };
  }
  const label = describeChainStatus(verification.mismatch);
  return verification.mismatch
    ? { label, icon: 'gpp-bad', tone: 'danger' }
    : { label, icon: 'verified-user', tone: 'primary' };
}
