import { UserError } from '../../src/domain/UserError';
import { type AccountApi, ApiError, NetworkError } from '../../src/services/api';
import { Account } from '../../src/session/Account';
import type { Changeset, PushResult, Session } from '../../src/types/api';
import type { Random } from '../demo/random';
import type { MemoryServices } from '../memory/createMemoryServices';
import { createHttpServices } from '../testing/httpServices';
import type { History } from './History';

const LOST_REPLY_PROBABILITY = 0.1;

/** The app's real Account and HTTP client, with faults injected into its storage and its requests. */
export class SimulatedDevice {
  account!: Account;
  readonly services: MemoryServices;
  /** The Undo offers of the running app. */
  undoStack: (() => void)[] = [];
  /** The app crashes instead of making the storage write after this many more. */
  writeCountUntilCrash = Infinity;
  private losesReplies = true;

  private constructor(
    readonly name: string,
    apiUrl: string,
    private readonly session: Session,
    private readonly random: Random,
    private readonly history: History,
  ) {
    const services = createHttpServices(apiUrl);
    const withToken = (token: string): AccountApi => this.wrapApi(services.api.withToken(token));
    this.services = { ...services, api: { ...services.api, withToken } };
    this.services.recordStorage.beforeWrite = () => this.countWrite();
  }

  static async open(
    name: string,
    apiUrl: string,
    session: Session,
    random: Random,
    history: History,
  ): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(name, apiUrl, session, random, history);
    await device.launch();
    return device;
  }

  get hasCrashed(): boolean {
    return this.writeCountUntilCrash < 0;
  }

  /** Resolves to whether the records and the files both synced. */
  async synchronize(): Promise<boolean> {
    const { syncEngine, fileTransfers } = this.account;
    return (await syncEngine.synchronize()) && fileTransfers.transferFiles();
  }

  /** Runs something that the user does. The app refusing it, or crashing in it, is a normal outcome. */
  async runUserAction(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (!(error instanceof UserError || this.hasCrashed)) {
        throw error;
      }
    }
  }

  /** Drops everything in memory. Requests in flight still reach the server. */
  async restart(): Promise<void> {
    this.account.close();
    this.writeCountUntilCrash = Infinity;
    await this.launch();
  }

  async stopFaults(): Promise<void> {
    if (this.hasCrashed) {
      await this.restart();
    }
    this.writeCountUntilCrash = Infinity;
    this.losesReplies = false;
  }

  private async launch(): Promise<void> {
    const account = await Account.open(this.services, this.session, () => {});
    const interruptedEndReason = account.getInterruptedEndReason();
    if (interruptedEndReason) {
      await account.endSession(interruptedEndReason);
      return this.launch();
    }
    this.account = account;
    this.undoStack = [];
    this.recordSavedActions();
    await account.loadRemainingRecords();
  }

  /** An action counts as saved once the store shows it. */
  private recordSavedActions(): void {
    const { store } = this.account;
    let lastSequence = store.getState().sync.outbox.at(-1)?.sequence ?? 0;
    store.subscribe(() => {
      const entry = store.getState().sync.outbox.at(-1);
      if (entry && entry.sequence > lastSequence) {
        this.history.recordAction(this.name, entry);
      }
      lastSequence = entry?.sequence ?? 0;
    });
  }

  private countWrite(): void {
    this.writeCountUntilCrash -= 1;
    if (this.hasCrashed) {
      this.history.recordEvent(this.name, 'crash between two writes');
      this.account.close();
      throw new Error('The app crashed');
    }
  }

  private wrapApi(api: AccountApi): AccountApi {
    return {
      ...api,
      pushChangeset: (changeset, cursor) => this.loseSomeReplies(this.pushAndRecord(api, changeset, cursor)),
      pullRecords: cursor => this.loseSomeReplies(api.pullRecords(cursor)),
      uploadFile: (attachmentId, file) => this.loseSomeReplies(api.uploadFile(attachmentId, file)),
    };
  }

  private async pushAndRecord(api: AccountApi, changeset: Changeset, cursor: string): Promise<PushResult> {
    const entries = this.account.replica.getOutbox().filter(entry => entry.changeset.id === changeset.id);
    const resolveAction = (): void => entries.forEach(entry => this.history.resolveAction(this.name, entry));
    try {
      const result = await api.pushChangeset(changeset, cursor);
      this.history.recordEvent(this.name, 'push accepted');
      this.history.recordAcceptance(changeset, result.records);
      resolveAction();
      return result;
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.body.code : 'no reply';
      this.history.recordEvent(this.name, `push failed: ${errorCode}`);
      // An action that only creates a company has nothing left to send once that company merges with another.
      if (errorCode === 'duplicate_company' && changeset.changes.length === 1) {
        resolveAction();
      }
      throw error;
    }
  }

  private async loseSomeReplies<Reply>(request: Promise<Reply>): Promise<Reply> {
    const isReplyLost = this.losesReplies && this.random.nextBoolean(LOST_REPLY_PROBABILITY);
    await Promise.allSettled([request]);
    if (isReplyLost) {
      this.history.recordEvent(this.name, 'reply lost');
      throw new NetworkError();
    }
    return request;
  }
}
