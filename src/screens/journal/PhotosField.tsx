import type { ReactElement } from 'react';

import { usePhotoPicker, useToast } from '../../components/common';
import { Banner, Button, ListCard, Row, Section } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import type { PickedFile } from '../../services/files';
import { selectHomeStateRequirements } from '../../store/selectors/journalRequirements';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import { PickedPhotoRow } from '../attachments/PickedPhotoRow';

interface PhotosFieldProps {
  files: PickedFile[];
  onChange(files: PickedFile[]): void;
  /** The photos that the entry already has. They cannot be removed. */
  recordedCount: number;
}

export function PhotosField({ files, onChange, recordedCount }: PhotosFieldProps): ReactElement {
  const pickPhoto = usePhotoPicker();
  const { runAction } = useToast();
  const { idDigitsAllowed } = useAppSelector(selectHomeStateRequirements);
  const isFull = recordedCount + files.length >= FIELD_LIMITS.JournalPayload.photos;
  const button = { variant: 'secondary', size: 'small', isFlexible: true, isDisabled: isFull } as const;

  function addPhoto(source: 'camera' | 'library'): Promise<void> {
    return runAction(async () => {
      const file = await pickPhoto(source);
      if (file) {
        onChange([...files, file]);
      }
    });
  }

  return (
    <Section title="Photos" detail={recordedCount > 0 ? `${recordedCount} already recorded` : undefined}>
      {idDigitsAllowed === 'no' && (
        <Banner
          tone="warning"
          icon="no-photography"
          title="Don’t photograph the ID"
          message="You answered that you may not record any part of an ID number."
        />
      )}
      {files.length > 0 && (
        <ListCard>
          {files.map(file => (
            <PickedPhotoRow
              key={file.uri}
              photo={file}
              onRemove={() => onChange(files.filter(other => other !== file))}
            />
          ))}
        </ListCard>
      )}
      <Row gap="s" flexWrap="wrap">
        <Button {...button} label="Take a photo" icon="photo-camera" onPress={() => addPhoto('camera')} />
        <Button {...button} label="From library" icon="image" onPress={() => addPhoto('library')} />
      </Row>
    </Section>
  );
}
