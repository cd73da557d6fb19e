import { formatDate } from '../../domain/dates';
import { describeJournalNotice } from '../../domain/journal/notice';
import { GENESIS_HASH } from '../../domain/journal/versionChain';
import { formatCount } from '../../domain/text';
import type { Attachment, Profile } from '../../types/api';
import type { CalendarDate } from '../../types/records';

export const MISSING_REASON_LABELS = {
  offline: 'Needs connection',
  notUploaded: 'Still on your other device',
  serverFailed: 'Couldn’t be downloaded',
};

/** An attachment whose content could not be put in the archive. */
export interface MissingFile {
  attachment: Attachment;
  parentName: string;
  reason: keyof typeof MISSING_REASON_LABELS;
}

interface ReadMeFacts {
  profile: Profile;
  today: CalendarDate;
  timezone: string;
  missingFiles: readonly MissingFile[];
}

/** Returns the text that explains the archive to whoever opens it. */
export function buildReadMe({ profile, today, timezone, missingFiles }: ReadMeFacts): string {
  return `Inkroute export for ${profile.displayName} (${profile.authSubject}), ${formatDate(today, 'MMMM d, yyyy')}

csv/    A spreadsheet for each kind of record. Amounts are dollars, and times are in ${timezone}.
        Text that a spreadsheet would run as a formula starts with an apostrophe.
json/   The same records exactly as stored, with every field. Amounts are cents.
files/  Photos and documents. csv/files.csv lists them.

${describeMissingFiles(missingFiles)}

YOUR JOURNAL

${describeJournalNotice(profile.homeState)}

csv/journal.csv shows what each entry says now, and csv/journal-versions.csv shows every version.

To check that nothing was altered, take the rows of json/journal-versions.json that share an entryId, in order of
version. Each hash is the SHA-256 of its prevHash followed by its payload, as UTF-8 text. The prevHash of version 1 is
${GENESIS_HASH}, and each later prevHash is the hash of the version before. A payload holds the SHA-256 of each photo.
`;
}

function describeMissingFiles(missingFiles: readonly MissingFile[]): string {
  if (missingFiles.length === 0) {
    return 'No photo or document is missing.';
  }
  const lines = missingFiles.map(
    ({ attachment, parentName, reason }) =>
      `- ${attachment.fileName} (${parentName}): ${MISSING_REASON_LABELS[reason]}`,
  );
  return [`${formatCount(missingFiles.length, 'FILE IS', 'FILES ARE')} MISSING`, '', ...lines].join('\n');
}
