import type { ReactElement } from 'react';

import { usePhotoPicker, useToast } from '../../components/common';
import { Field } from '../../components/form';
import { Box, Button, ListCard, Row } from '../../components/ui';
import { useChildRows } from '../../hooks/useStore';
import type { PickedFile } from '../../services/files';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { PickedPhotoRow } from '../attachments/PickedPhotoRow';

interface ReceiptFieldProps {
  /** Undefined for a new expense. */
  expenseId: string | undefined;
  /** The photos that are attached when the form is saved. */
  value: PickedFile[];
  onChange(photos: PickedFile[]): void;
}

/** An expense's saved receipts and its new ones, with the ways to add one. */
export function ReceiptField({ expenseId, value: photos, onChange }: ReceiptFieldProps): ReactElement {
  const pickPhoto = usePhotoPicker();
  const { runAction } = useToast();
  const attachments = useChildRows('attachments', expenseId ?? '');

  function addPhoto(source: 'camera' | 'library'): Promise<void> {
    return runAction(async () => {
      const photo = await pickPhoto(source);
      if (photo) {
        onChange([...photos, photo]);
      }
    });
  }

  return (
    <Field label="Receipt">
      <Box gap="s">
        {attachments.length + photos.length > 0 && (
          <ListCard>
            {attachments.map(attachment => (
              <AttachmentRow key={attachment.id} attachment={attachment} isRemovable />
            ))}
            {photos.map(photo => (
              <PickedPhotoRow
                key={photo.uri}
                photo={photo}
                onRemove={() => onChange(photos.filter(other => other !== photo))}
              />
            ))}
          </ListCard>
        )}
        <Row gap="s" flexWrap="wrap">
          <Button
            label="Take photo"
            icon="photo-camera"
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => addPhoto('camera')}
          />
          <Button
            label="Choose photo"
            icon="image"
            variant="secondary"
            size="small"
            isFlexible
            onPress={() => addPhoto('library')}
          />
        </Row>
      </Box>
    </Field>
  );
}
