import type { OrderInput } from '../../src/domain/orders/orderForm';
import { Account, type SessionEndReason } from '../../src/session/Account';
import { changeOrderStatus, createOrder } from '../../src/store/actions/orders';
import { completeOnboarding } from '../../src/store/actions/profile';
import { requireRow } from '../../src/store/actions/requireRow';
import type { AppDispatch, RootState } from '../../src/store/store';
import type { RecordType } from '../../src/types/api';
import type { Rows } from '../../src/types/records';
import { createMemoryServices, type MemoryServices } from '../memory/createMemoryServices';
import { MEMORY_SESSION, MemoryServer } from '../memory/MemoryServer';
import { buildOrderInput } from './rowBuilders';

/** Wednesday, January 20, 2027 at 12:40 PM in Los Angeles, the zone that the Jest tests run in. */
export const TEST_TIME = Date.parse('2027-01-20T20:40:00Z');

const openAccounts: Account[] = [];

/** Stops the retry timers of every device that a test opened. */
export function closeTestDevices(): void {
  openAccounts.splice(0).forEach(account => account.close());
}

/** The app's real store and sync engine on in-memory services. It syncs only when the test says so. */
export class TestDevice {
  account!: Account;
  /** Set when the server revokes the session. */
  endReason: SessionEndReason | null = null;
  readonly services: MemoryServices;

  private constructor(readonly server: MemoryServer) {
    this.services = createMemoryServices(server);
  }

  /** Returns a synced device of a new, onboarded account. The server's clock stands at TEST_TIME. */
  static async create(): Promise<TestDevice> {
    const device = await TestDevice.signIn(new MemoryServer(() => TEST_TIME));
    device.dispatch(
      completeOnboarding({
        displayName: 'Dana Reyes',
        homeState: 'TX',
        homeAddress: '900 Pecan St, Austin, TX 78701',
        defaultFee: 12500,
        mileageRate: 76,
      }),
    );
    await device.sync();
    return device;
  }

  private static async signIn(server: MemoryServer): Promise<TestDevice> {
    const device = new TestDevice(server);
    await device.restart();
    await device.sync();
    return device;
  }

  get dispatch(): AppDispatch {
    return this.account.store.dispatch;
  }

  get state(): RootState {
    return this.account.store.getState();
  }

  /** Syncs this device, and returns another one with the same records. */
  async addSecondDevice(): Promise<TestDevice> {
    await this.sync();
    return TestDevice.signIn(this.server);
  }

  /** Drops everything in memory, and opens the account again from storage. */
  async restart(): Promise<void> {
    this.account?.close();
    await this.services.sessionStorage.writeSession(MEMORY_SESSION);
    this.account = await Account.open(this.services, MEMORY_SESSION, reason => (this.endReason = reason));
    openAccounts.push(this.account);
    await this.account.loadRemainingRecords();
  }

  /** Runs one sync pass and its file transfers, and resolves to whether the pass succeeded. */
  async sync(): Promise<boolean> {
    const isSynced = await this.account.syncEngine.synchronize();
    await this.account.fileTransfers.transferFiles();
    return isSynced;
  }

  listRows<Type extends RecordType>(type: Type): Rows[Type][] {
    return [...this.state.tables[type].byId.values()];
  }

  getRow<Type extends RecordType>(type: Type, id: string): Rows[Type] {
    return requireRow(this.state.tables[type].byId.get(id), `${type} row`);
  }

  addOrder(overrides: Partial<OrderInput> = {}): string {
    return this.dispatch(createOrder(buildOrderInput(overrides)));
  }

  addCompletedOrder(overrides: Partial<OrderInput> = {}): string {
    const orderId = this.addOrder(overrides);
    this.dispatch(changeOrderStatus(orderId, 'completed'));
    return orderId;
  }
}
