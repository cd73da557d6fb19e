import assert from 'node:assert/strict';
import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';

import { DAY_MS } from '../../src/domain/dates';
import { selectRejectedEntries, selectUnsyncedCount } from '../../src/store/selectors/sync';
import { Random } from '../demo/random';
import { signInTestUser, type TestLogin } from '../demo/testLogin';
import type { TestServer } from '../testing/TestServer';
import { History } from './History';
import { assertConverged, assertServerInvariants } from './invariants';
import { SimulatedDevice } from './SimulatedDevice';
import { type ActionContext, discardEntry, USER_ACTIONS } from './userActions';

const DEVICE_NAMES = ['phone', 'tablet', 'spare'];
const STEP_COUNT = 200;
/** Discarding a change can release one that is rejected in turn, so emptying an outbox takes several rounds. */
const MAX_DRAIN_ROUND_COUNT = 50;
/** About the duration of a push, so that a kill lands before, inside or after its transaction. */
const MAX_KILL_DELAY_MS = 15;

interface Step {
  weight: number;
  run(device: SimulatedDevice): unknown;
}

/** One account on three devices. The seed fixes the choice of steps, and not the timing of concurrent requests. */
export class Simulation {
  readonly history = new History();
  private readonly random: Random;
  private readonly devices: SimulatedDevice[] = [];
  private readonly backgroundSyncs: Promise<unknown>[] = [];

  private readonly steps: Record<string, Step> = {
    'user action': { weight: 120, run: device => this.runRandomAction(device) },
    sync: { weight: 30, run: device => device.synchronize() },
    'background sync': { weight: 15, run: device => this.backgroundSyncs.push(device.synchronize()) },
    'schedule a crash': {
      weight: 12,
      run: device => (device.writeCountUntilCrash = this.random.nextInteger(0, 15)),
    },
    restart: { weight: 3, run: device => device.restart() },
    'sign out and in': { weight: 2, run: device => this.signOutAndIn(device) },
    'set a wrong clock': {
      weight: 6,
      run: device => (device.services.clock.offsetMs = this.random.nextInteger(-2 * DAY_MS, 2 * DAY_MS)),
    },
    'kill the server': { weight: 1, run: device => this.killServerDuringSync(device) },
  };

  constructor(
    private readonly server: TestServer,
    seed: number,
  ) {
    this.random = new Random(seed);
  }

  /** Rejects when an invariant is violated. */
  async run(): Promise<void> {
    const login = await signInTestUser(this.server.url);
    try {
      for (const name of DEVICE_NAMES) {
        const random = new Random(this.random.nextInteger(1, 2 ** 30));
        this.devices.push(
          await SimulatedDevice.open(name, this.server.url, login.session, random, this.history),
        );
      }
      await this.runSteps();
      await Promise.all(this.backgroundSyncs);
      for (const device of this.devices) {
        await this.drainOutbox(device);
      }
      await this.checkInvariants(login);
    } finally {
      this.devices.forEach(device => device.account.close());
    }
  }

  private async runSteps(): Promise<void> {
    const weightedSteps = Object.entries(this.steps).flatMap(entry =>
      Array.from({ length: entry[1].weight }, () => entry),
    );
    for (let index = 0; index < STEP_COUNT; index += 1) {
      const device = this.random.pickItem(this.devices);
      const [stepName, step] = this.random.pickItem(weightedSteps);
      if (device.hasCrashed) {
        await device.restart();
      }
      this.history.recordEvent(device.name, stepName);
      await step.run(device);
      await yieldToEventLoop();
    }
  }

  private runRandomAction(device: SimulatedDevice): Promise<unknown> {
    const [actionName, action] = this.random.pickItem(Object.entries(USER_ACTIONS));
    const context = this.buildActionContext(device);
    // The app shows no records until its first full pull.
    if (context.state.sync.lastSyncedAt === null) {
      return device.synchronize();
    }
    this.history.recordEvent(device.name, actionName);
    return device.runUserAction(() => action(context));
  }

  private async signOutAndIn(device: SimulatedDevice): Promise<void> {
    await device.runUserAction(() => device.account.endSession('signedOut'));
    await device.restart();
  }

  private async killServerDuringSync(device: SimulatedDevice): Promise<void> {
    this.backgroundSyncs.push(device.synchronize());
    await delay(this.random.nextInteger(1, MAX_KILL_DELAY_MS));
    await this.server.killAndRestart();
  }

  /** Ends the faults of a device and syncs it until nothing is left to send. Its user discards what is rejected. */
  private async drainOutbox(device: SimulatedDevice): Promise<void> {
    await device.stopFaults();
    for (let round = 0; round < MAX_DRAIN_ROUND_COUNT; round += 1) {
      const isSynced = await device.synchronize();
      const context = this.buildActionContext(device);
      if (isSynced && selectUnsyncedCount(context.state) === 0) {
        return;
      }
      selectRejectedEntries(context.state).forEach(entry => discardEntry(context, entry));
    }
    assert.fail(
      `The ${device.name} did not finish syncing: ${JSON.stringify(device.account.store.getState().sync)}`,
    );
  }

  private async checkInvariants({ api }: TestLogin): Promise<void> {
    const { records, hasMore } = await api.pullRecords('');
    assert.ok(!hasMore, 'The records of one seed are expected to fit in one page');
    assertServerInvariants(records, this.history);
    for (const device of this.devices) {
      await device.synchronize();
      assertConverged(device.account.store.getState().tables, records);
      await device.restart();
      assertConverged(device.account.store.getState().tables, records);
    }
  }

  private buildActionContext({ name, account, services, undoStack }: SimulatedDevice): ActionContext {
    const { random, history } = this;
    const { dispatch, getState } = account.store;
    return {
      deviceName: name,
      state: getState(),
      dispatch,
      now: services.clock.now(),
      random,
      history,
      undoStack,
    };
  }
}
