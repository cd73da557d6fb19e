import { TestDevice } from '../../../dev/testing/TestDevice';
import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import { ApiError, NetworkError } from '../../services/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import { selectAssistantMessages } from '../selectors/assistant';
import { askAssistant, clearAssistantHistory } from './assistant';

const REQUEST = { question: 'What am I owed?' };
const EXCHANGE = ['What am I owed?', 'Nothing is owed to you.'];

function listTexts(device: TestDevice) {
  return selectAssistantMessages(device.state).map(message => message.text);
}

it('saves a question and its answer as one changeset', async () => {
  const device = await TestDevice.create();

  await device.dispatch(askAssistant(REQUEST));

  expect(device.state.sync.outbox.map(entry => entry.changeset.changes.length)).toEqual([2]);
});

it('shows the history in the same order on a second device', async () => {
  const device = await TestDevice.create();

  await device.dispatch(askAssistant(REQUEST));
  await device.dispatch(askAssistant(REQUEST));

  expect(listTexts(await device.addSecondDevice())).toEqual([...EXCHANGE, ...EXCHANGE]);
});

it('syncs pending changes before it asks', async () => {
  const device = await TestDevice.create();
  const orderId = device.addOrder();

  await device.dispatch(askAssistant(REQUEST));

  expect(device.getRow('orders', orderId).syncVersion).toBeGreaterThan(0);
  expect(listTexts(device)).toEqual(EXCHANGE);
});

it('says that the answer leaves out a rejected change', async () => {
  const device = await TestDevice.create();
  device.addOrder();
  device.services.network.refusal = new ApiError(422, { code: 'invalid_record', message: 'refused' });
  await device.sync();
  device.services.network.refusal = null;

  await device.dispatch(askAssistant(REQUEST));

  expect(listTexts(device)[1]).toMatch(/This leaves out 1 change saved only on this phone\.$/);
});

it('saves nothing offline', async () => {
  const device = await TestDevice.create();
  device.services.network.state = 'offline';

  await expect(device.dispatch(askAssistant(REQUEST))).rejects.toBeInstanceOf(NetworkError);

  expect(listTexts(device)).toEqual([]);
});

describe('when the sync and the answer take 20 seconds each', () => {
  let device: TestDevice;
  beforeEach(async () => {
    device = await TestDevice.create();
    jest.useFakeTimers();
    const { api, syncEngine } = device.account;
    jest.spyOn(syncEngine, 'synchronize').mockImplementation(() => resolveAfter(20_000, true));
    jest
      .spyOn(api, 'askAssistant')
      .mockImplementation(() => resolveAfter(20_000, device.services.replies.answer));
  });
  afterEach(() => jest.useRealTimers());

  function resolveAfter<Value>(delayMs: number, value: Value) {
    return new Promise<Value>(resolve => setTimeout(() => resolve(value), delayMs));
  }

  it('times out after 30 seconds in total', async () => {
    const onError = jest.fn();
    device.dispatch(askAssistant(REQUEST)).catch(onError);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(onError).toHaveBeenCalledWith(new NetworkError(true));
  });

  it('does not save the late answer', async () => {
    device.dispatch(askAssistant(REQUEST)).catch(() => {});

    await jest.advanceTimersByTimeAsync(40_000);

    expect(listTexts(device)).toEqual([]);
  });
});

it('clears a history that is longer than one changeset', async () => {
  const device = await TestDevice.create();
  const messages = Array.from({ length: FIELD_LIMITS.Changeset.changes }, () =>
    createRow('assistantMessages', createId(), { role: 'user', text: 'Miles this year', citedIds: [] }),
  );
  device.dispatch((_dispatch, _getState, { replica }) => replica.commit('Asked the Assistant', messages));
  await device.dispatch(askAssistant(REQUEST));
  await device.sync();

  device.dispatch(clearAssistantHistory());

  expect(listTexts(device)).toEqual([]);
  expect(device.state.sync.outbox.map(entry => entry.changeset.changes.length)).toEqual([1000, 2]);
});

it('restores a cleared history on undo', async () => {
  const device = await TestDevice.create();
  await device.dispatch(askAssistant(REQUEST));
  const undoClear = device.dispatch(clearAssistantHistory());

  undoClear();

  expect(listTexts(device)).toEqual(EXCHANGE);
});
