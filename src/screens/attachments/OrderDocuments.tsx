import { type ReactElement, useState } from 'react';

import { usePhotoPicker, useToast } from '../../components/common';
import { ActionSheet, IconTile, ListCard, ListRow, Section } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useChildRows } from '../../hooks/useStore';
import type { PickedFile } from '../../services/files';
import { attachFileToOrder } from '../../store/actions/attachments';
import { AttachmentRow } from './AttachmentRow';

/** An order's PDFs and photos, with the ways to add one. */
export function OrderDocuments({
  orderId,
  isEditable = true,
}: {
  orderId: string;
  isEditable?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { pickers } = useServices();
  const pickPhoto = usePhotoPicker();
  const { runAction } = useToast();
  const attachments = [...useChildRows('attachments', orderId)].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const chooseSource = (): void => setIsChoosingSource(true);

  function attachFrom(pickFile: () => Promise<PickedFile | null>): Promise<void> {
    return runAction(async () => {
      const file = await pickFile();
      if (file) {
        await dispatch(attachFileToOrder(file, orderId));
      }
    });
  }

  return (
    <Section
      title="Documents"
      action={
        attachments.length > 0
          ? { label: 'Add', accessibilityLabel: 'Add a document', onPress: chooseSource }
          : undefined
      }
    >
      <ListCard>
        {attachments.map(attachment => (
          <AttachmentRow key={attachment.id} attachment={attachment} isRemovable={isEditable} />
        ))}
        {attachments.length === 0 && (
          <ListRow
            title="Add a document"
            subtitle="PDFs and photos open offline"
            leading={<IconTile name="attach-file" tone="neutral" />}
            onPress={chooseSource}
          />
        )}
      </ListCard>
      {isChoosingSource && (
        <ActionSheet
          title="Add a document"
          onClose={() => setIsChoosingSource(false)}
          actions={[
            {
              label: 'Pick a PDF',
              icon: 'picture-as-pdf',
              tone: 'danger',
              onPress: () => attachFrom(() => pickers.pickDocument(['pdf'])),
            },
            {
              label: 'Choose a photo',
              icon: 'image',
              tone: 'purple',
              onPress: () => attachFrom(() => pickPhoto('library')),
            },
            {
              label: 'Take a photo',
              icon: 'photo-camera',
              tone: 'info',
              onPress: () => attachFrom(() => pickPhoto('camera')),
            },
          ]}
        />
      )}
    </Section>
  );
}
