import type { OutboxEntry } from '../../src/sync/outbox';
import type { Change, Changeset, RecordSet } from '../../src/types/api';

/** What the users did and what the server replied, recorded outside the code under test. */
export class History {
  readonly logLines: string[] = [];
  readonly eventCounts = new Map<string, number>();
  /** The labels of the saved actions that the server has not accepted and the user has not discarded. */
  readonly unresolvedActions = new Map<string, string>();
  readonly acceptedChanges: Change[] = [];
  readonly pushReplies: RecordSet[] = [];
  /** Every note is unique. This maps each one to the note that its author saw and replaced. */
  readonly replacedNotes = new Map<string, string>();

  recordEvent(deviceName: string, eventName: string): void {
    this.logLines.push(`${deviceName}: ${eventName}`);
    this.eventCounts.set(eventName, (this.eventCounts.get(eventName) ?? 0) + 1);
  }

  recordAction(deviceName: string, entry: OutboxEntry): void {
    this.unresolvedActions.set(getActionKey(deviceName, entry), entry.label);
  }

  resolveAction(deviceName: string, entry: OutboxEntry): void {
    this.unresolvedActions.delete(getActionKey(deviceName, entry));
  }

  recordAcceptance({ changes }: Changeset, records: RecordSet): void {
    this.acceptedChanges.push(...changes);
    this.pushReplies.push(records);
  }

  createNote(replacedNote: string): string {
    const note = `Note ${this.replacedNotes.size + 1}`;
    this.replacedNotes.set(note, replacedNote);
    return note;
  }
}

/** An entry keeps its sequence and stamp when its changes are replaced. */
function getActionKey(deviceName: string, { sequence, changeset }: OutboxEntry): string {
  return `${deviceName} ${sequence} ${changeset.updatedAt}`;
}
