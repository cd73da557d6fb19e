import type { ReactElement } from 'react';

import { describeError } from '../../components/common';
import {
  Amount,
  Banner,
  Box,
  Button,
  FeatureCard,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  SegmentBar,
  Text,
} from '../../components/ui';
import { formatByteCount, sumBy } from '../../domain/numbers';
import { useAppSelector } from '../../hooks/useStore';
import type { ExportProgress } from '../../store/actions/exportAll';
import { selectExportedAttachments } from '../../store/selectors/exportAll';
import { ExportResultScreen } from './ExportResultScreen';
import { RecordCounts } from './RecordCounts';
import { useExport } from './useExport';

const STAGE_LABELS: Record<ExportProgress['stage'], string> = {
  records: 'Step 1 of 2 · Records',
  files: 'Step 2 of 2 · Photos and documents',
};

export function ExportAllScreen(): ReactElement {
  const { exportState, startExport, cancelExport } = useExport();
  const isOffline = useAppSelector(state => state.sync.problem === 'offline');
  const attachments = useAppSelector(selectExportedAttachments);
  if (exportState.status === 'done') {
    return <ExportResultScreen result={exportState.result} onRetry={startExport} />;
  }
  const isRunning = exportState.status === 'running';
  const fileSizeText = formatByteCount(sumBy(attachments, attachment => attachment.byteCount));
  return (
    <Screen
      title="Export all"
      footer={
        <Button
          label={isRunning ? 'Exporting' : 'Export everything'}
          icon="download"
          isBusy={isRunning}
          onPress={startExport}
        />
      }
    >
      {isRunning ? <ProgressCard {...exportState} onCancel={cancelExport} /> : <IntroductionCard />}
      {exportState.status === 'failed' && (
        <Banner
          tone="danger"
          icon="error"
          title="The export didn’t finish"
          message={describeError(exportState.error)}
        />
      )}
      {isOffline && (
        <Banner
          tone="neutral"
          icon="cloud-off"
          title="You’re offline"
          message="The export will hold what’s on this phone, and list any file that’s missing."
        />
      )}
      <RecordCounts title="What’s included" />
      <ListCard>
        <ListRow
          title="Spreadsheets"
          subtitle="A CSV for each kind of record"
          leading={<IconTile name="table-chart" tone="primary" />}
        />
        <ListRow
          title="Photos and documents"
          subtitle={attachments.length === 0 ? 'None yet' : `${fileSizeText} of files`}
          leading={<IconTile name="photo-library" tone="purple" />}
        />
        <ListRow
          title="An exact copy"
          subtitle="JSON that can verify your journal"
          leading={<IconTile name="verified" tone="info" />}
        />
      </ListCard>
    </Screen>
  );
}

function IntroductionCard(): ReactElement {
  return (
    <FeatureCard gap="xs">
      <Text variant="label" color="featureAccent">
        Yours to keep
      </Text>
      <Text variant="title" color="onFeature">
        Everything in one file
      </Text>
      <Text color="onFeatureSecondary">A ZIP that opens on any computer.</Text>
    </FeatureCard>
  );
}

interface ProgressCardProps {
  stage: ExportProgress['stage'];
  percent: number;
  onCancel(): void;
}

function ProgressCard({ stage, percent, onCancel }: ProgressCardProps): ReactElement {
  return (
    <FeatureCard>
      <Box
        accessible
        role="progressbar"
        aria-label={STAGE_LABELS[stage]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="xs"
      >
        <Text variant="label" color="featureAccent">
          {STAGE_LABELS[stage]}
        </Text>
        <Amount variant="display" color="onFeature">
          {percent}%
        </Amount>
        <SegmentBar
          segments={[
            { value: percent, color: 'featureAccent' },
            { value: 100 - percent, color: 'featureOverlay' },
          ]}
        />
      </Box>
      <Text color="onFeatureSecondary">Keep this screen open until it’s done.</Text>
      <Button label="Cancel export" variant="featureMuted" size="small" onPress={onCancel} />
    </FeatureCard>
  );
}
