import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Box, Card, IconTile, KeyValueRow, ListCard, ListRow, Section, Text } from '../../components/ui';
import { describeId, FIELD_FORMATS } from '../../domain/journal/entryFields';
import { useAppDispatch, useRow } from '../../hooks/useStore';
import { loadAttachmentFile } from '../../store/actions/attachments';
import type { Attachment, JournalPayload } from '../../types/api';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { SignatureImage } from './SignatureImage';

const FACTS = [
  FIELD_FORMATS.actType,
  FIELD_FORMATS.docTitle,
  { label: 'ID', format: describeId },
  FIELD_FORMATS.feeCents,
  FIELD_FORMATS.address,
  FIELD_FORMATS.signerAddress,
  FIELD_FORMATS.paperReference,
];

/** What an entry says: its facts, notes, signature and photos. */
export function EntryContent({ content }: { content: JournalPayload }): ReactElement {
  return (
    <>
      <ListCard>
        {FACTS.map(
          ({ label, format }) =>
            format(content) !== '' && <KeyValueRow key={label} label={label} value={format(content)} />,
        )}
      </ListCard>
      {content.notes !== '' && (
        <Card gap="xs">
          <Text variant="label">Notes</Text>
          <Text selectable>{content.notes}</Text>
        </Card>
      )}
      {content.signature !== null && (
        <Card gap="s">
          <Text variant="label">Signer’s signature</Text>
          <Box maxWidth={220}>
            <SignatureImage path={content.signature} />
          </Box>
        </Card>
      )}
      {content.photos.length > 0 && (
        <Section title="Photos">
          <ListCard>
            {content.photos.map(({ attachmentId }) => (
              <PhotoRow key={attachmentId} attachmentId={attachmentId} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

function PhotoRow({ attachmentId }: { attachmentId: string }): ReactElement {
  const attachment = useRow('attachments', attachmentId);
  return attachment ? (
    <>
      <PhotoPreview attachment={attachment} />
      <AttachmentRow attachment={attachment} />
    </>
  ) : (
    <ListRow title="This photo is missing" leading={<IconTile name="broken-image" tone="danger" />} />
  );
}

/** Absent until the file is on this phone. The row below it says where the file is. */
function PhotoPreview({ attachment }: { attachment: Attachment }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { data: file } = useQuery({
    queryKey: ['journalPhoto', attachment.id, attachment.uploadedAt],
    queryFn: () => dispatch(loadAttachmentFile(attachment)),
  });
  return file ? <Image aria-hidden source={{ uri: file.uri }} style={styles.preview} /> : null;
}

const styles = StyleSheet.create({ preview: { height: 160, marginTop: 16, borderRadius: 12 } });
