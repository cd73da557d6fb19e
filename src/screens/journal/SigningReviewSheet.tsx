import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Box, CheckRow, ListCard, Sheet, Text } from '../../components/ui';
import { ACT_TYPE_LABELS, describeId, formatActTime } from '../../domain/journal/entryFields';
import { getActKey, listSigningEntries, type Signing } from '../../domain/journal/signingForm';
import { listRecordingWarnings } from '../../domain/journal/warnings';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import { RecordSlider } from './RecordSlider';

interface SigningReviewSheetProps {
  signing: Signing;
  onSkippedActsChange(skippedActKeys: string[]): void;
  onRecord(): void;
  onClose(): void;
}

/** Lists the entries that are about to be recorded. An act that one signer had no part in can be unticked. */
export function SigningReviewSheet({
  signing,
  onSkippedActsChange,
  onRecord,
  onClose,
}: SigningReviewSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { signers, documents, act, skippedActKeys } = signing;
  const entries = listSigningEntries(signing);
  const warnings = listRecordingWarnings(entries, useAppSelector(selectHomeStateRequirements));
  return (
    <Sheet title="Review entries" onClose={onClose} isFullHeight>
      <ScrollView>
        <Box px="l" pb="l" gap="m">
          <Text color="textSecondary">
            {joinDetails(formatActTime(act.performedAt), `${formatMoney(act.feeCents)} each`, act.address)}
          </Text>
          {warnings.map(warning => (
            <Banner key={warning} tone="warning" icon="warning" title={warning} />
          ))}
          {signers.map((signer, signerIndex) => (
            <ListCard key={signerIndex}>
              <Box py="m">
                <Text role="heading" variant="heading">
                  {signer.signerName}
                </Text>
                <Text variant="caption">
                  {joinDetails(describeId(signer), signer.signature !== null && 'signed')}
                </Text>
              </Box>
              {documents.map(document => {
                const actKey = getActKey(signerIndex, document);
                const otherKeys = skippedActKeys.filter(key => key !== actKey);
                return (
                  <CheckRow
                    key={actKey}
                    title={document.docTitle}
                    subtitle={ACT_TYPE_LABELS[document.actType]}
                    value={!skippedActKeys.includes(actKey)}
                    onChange={isIncluded =>
                      onSkippedActsChange(isIncluded ? otherKeys : [...otherKeys, actKey])
                    }
                  />
                );
              })}
            </ListCard>
          ))}
        </Box>
      </ScrollView>
      <Box bg="surface" borderTopWidth={1} borderColor="border" style={{ paddingBottom: insets.bottom }}>
        <Box px="l" py="m" gap="s">
          <Text variant="caption" textAlign="center">
            {entries.length > 0
              ? 'Untick anything a signer didn’t sign.'
              : 'Tick at least one act to record.'}
          </Text>
          {entries.length > 0 && <RecordSlider entries={entries} onSubmit={onRecord} />}
        </Box>
      </Box>
    </Sheet>
  );
}
