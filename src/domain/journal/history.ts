import type { JournalVersion } from '../../types/api';
import type { Instant } from '../../types/records';
import { type EntryFields, FIELD_FORMATS, formatActTime, listChangedFields } from './entryFields';
import { parsePayload } from './payload';

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

export interface HistoryItem {
  version: JournalVersion;
  action: 'Recorded' | 'Amended';
  recordedAt: Instant;
  summary: string;
  changes: FieldChange[];
}

/** Returns what each version of chain changed, oldest first. */
export function buildHistory(chain: readonly JournalVersion[]): HistoryItem[] {
  const contents = chain.map(version => parsePayload(version.payload));
  return chain.map((version, index) => {
    const content = contents[index];
    const previousContent = contents[index - 1];
    const summary = content?.reason ? `Reason: ${content.reason}` : 'Original entry';
    return {
      version,
      action: version.version === 1 ? 'Recorded' : 'Amended',
      recordedAt: content?.recordedAt ?? version.createdAt,
      summary: content ? summary : 'This version can’t be read',
      changes: content && previousContent ? listFieldChanges(previousContent, content) : [],
    };
  });
}

/** Returns an item as one line of text, for exports. */
export function describeHistoryItem({ version, action, recordedAt, summary, changes }: HistoryItem): string {
  return [
    `v${version.version} ${action.toLowerCase()} ${formatActTime(recordedAt)}`,
    summary,
    ...changes.map(describeFieldChange),
  ].join('; ');
}

export function describeAmendments(chain: readonly JournalVersion[]): string[] {
  return chain.length > 1 ? buildHistory(chain).slice(1).map(describeHistoryItem) : [];
}

export function describeFieldChange({ label, before, after }: FieldChange): string {
  return `${label}: ${before} → ${after}`;
}

export function listFieldChanges(previous: EntryFields, current: EntryFields): FieldChange[] {
  return listChangedFields(previous, current).map(field => {
    const { label, format } = FIELD_FORMATS[field];
    const before = format(previous) || 'None';
    const after = format(current) || 'None';
    return { label, before, after: after === before ? 'Replaced' : after };
  });
}
