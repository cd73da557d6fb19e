import type { ReactElement } from 'react';

import { SuccessHeader, useToast } from '../../components/common';
import { Banner, Box, Button, GroupedList, IconTile, ListCard, ListRow, Screen } from '../../components/ui';
import { MISSING_REASON_LABELS } from '../../documents/archive/readMe';
import { groupBy } from '../../domain/collections';
import { formatByteCount } from '../../domain/numbers';
import { formatCount } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import type { ExportResult } from '../../store/actions/exportAll';

interface ExportResultProps {
  result: ExportResult;
  onRetry(): void;
}

export function ExportResultScreen({ result, onRetry }: ExportResultProps): ReactElement {
  const { file, byteCount, missingFiles } = result;
  const { sharing } = useServices();
  const { runAction } = useToast();
  const isComplete = missingFiles.length === 0;
  const missingGroups = Array.from(
    groupBy(missingFiles, missingFile => missingFile.reason),
    ([reason, items]) => ({ key: reason, title: MISSING_REASON_LABELS[reason], items }),
  );

  const header = (
    <>
      <Box pt={isComplete ? 'xxl' : 'none'}>
        <SuccessHeader
          title={isComplete ? 'Your export is ready' : 'Your records are ready'}
          subtitle="Save it now. Inkroute doesn’t keep a copy."
        />
      </Box>
      {!isComplete && (
        <Banner
          tone="warning"
          icon="warning"
          title={`${formatCount(missingFiles.length, 'file is', 'files are')} missing`}
          actionLabel="Try again"
          onPress={onRetry}
        />
      )}
      <ListCard>
        <ListRow
          title={file.name}
          subtitle={formatByteCount(byteCount)}
          leading={<IconTile name="folder-zip" tone="info" />}
        />
        <ListRow
          title="Keep it private"
          subtitle="It holds signers’ details, with no password"
          leading={<IconTile name="lock" tone="neutral" />}
        />
      </ListCard>
    </>
  );
  return (
    <Screen
      title="Export all"
      isScrollable={false}
      footer={
        <Button
          label="Save or share"
          icon="ios-share"
          onPress={() => runAction(() => sharing.shareFile(file))}
        />
      }
    >
      <GroupedList
        header={header}
        groups={missingGroups}
        getKey={({ attachment }) => attachment.id}
        renderItem={({ attachment, parentName }) => (
          <ListRow
            title={attachment.fileName}
            subtitle={parentName}
            leading={<IconTile name="cloud-off" tone="warning" />}
          />
        )}
      />
    </Screen>
  );
}
