import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useConfirm, useToast } from '../../components/common';
import { IconButton, IconTile, ListRow } from '../../components/ui';
import { formatByteCount } from '../../domain/numbers';
import { joinDetails } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { checkAttachmentCached, openAttachment } from '../../store/actions/attachments';
import { deleteRows } from '../../store/actions/rows';
import { retryUpload } from '../../store/actions/sync';
import type { Attachment } from '../../types/api';

/** A background download can finish at any time. */
const CACHE_POLL_INTERVAL_MS = 3000;

/** A file that opens in the system viewer, with where it is and whether its upload failed. */
export function AttachmentRow({
  attachment,
  isRemovable,
}: {
  attachment: Attachment;
  isRemovable?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showError, runAction } = useToast();
  const { id, fileName } = attachment;
  const hasUploadFailed = useAppSelector(state =>
    state.sync.uploads.some(upload => upload.attachmentId === id && upload.status !== 'waiting'),
  );
  const { data: isCached } = useQuery({
    queryKey: ['attachmentCached', id],
    queryFn: () => dispatch(checkAttachmentCached(attachment)),
    refetchInterval: query => (query.state.data ? false : CACHE_POLL_INTERVAL_MS),
  });
  const opening = useMutation({ mutationFn: () => dispatch(openAttachment(attachment)), onError: showError });

  async function removeAttachment(): Promise<void> {
    const message = `${fileName} will be removed from all your devices for good.`;
    if (
      await confirm({ title: 'Remove this file?', message, confirmLabel: 'Remove file', isDestructive: true })
    ) {
      dispatch(deleteRows('attachments', [id], fileName));
    }
  }

  const action = (hasUploadFailed || isRemovable) && (
    <>
      {hasUploadFailed && (
        <IconButton
          icon="refresh"
          label={`Retry uploading ${fileName}`}
          color="danger"
          onPress={() => runAction(() => dispatch(retryUpload(id)))}
        />
      )}
      {isRemovable && (
        <IconButton
          icon="delete-outline"
          label={`Remove ${fileName}`}
          variant="plain"
          color="textSecondary"
          onPress={() => runAction(removeAttachment)}
        />
      )}
    </>
  );
  return (
    <ListRow
      title={fileName}
      subtitle={joinDetails(
        formatByteCount(attachment.byteCount),
        hasUploadFailed ? 'Upload failed' : describeLocation(attachment, isCached),
      )}
      subtitleColor={hasUploadFailed ? 'danger' : undefined}
      leading={
        hasUploadFailed ? (
          <IconTile name="cloud-off" tone="danger" />
        ) : (
          <FileTypeTile mimeType={attachment.mimeType} />
        )
      }
      trailing={opening.isPending ? <ActivityIndicator aria-label="Opening" /> : undefined}
      action={action}
      onPress={opening.mutate}
    />
  );
}

function FileTypeTile({ mimeType }: { mimeType: string }): ReactElement {
  if (mimeType === 'application/pdf') {
    return <IconTile name="picture-as-pdf" tone="danger" />;
  }
  return mimeType.startsWith('image/') ? (
    <IconTile name="image" tone="purple" />
  ) : (
    <IconTile name="mail" tone="info" />
  );
}

function describeLocation({ uploadedAt }: Attachment, isCached: boolean | undefined): string {
  if (isCached === undefined) {
    return '';
  }
  if (isCached) {
    return uploadedAt === null ? 'waiting to upload' : 'on this phone';
  }
  return uploadedAt === null ? 'still on your other device' : 'tap to download';
}
