import { TestDevice } from '../../../dev/testing/TestDevice';
import { createRow } from '../../domain/changes';
import { createId } from '../../domain/ids';
import { getCentsPerMile, sumDeductionCents } from '../../domain/mileage/rates';
import { NetworkError } from '../../services/api';
import { selectMileageRates, selectProfile } from '../selectors/profile';
import { deleteAccountOnServer } from './accountDeletion';
import { saveChecklistTemplate } from './checklistTemplates';
import { addMileageRate, correctMileageRate } from './mileageRates';
import { editProfile, updateProfile } from './profile';
import { deleteRows } from './rows';

let device: TestDevice;

beforeEach(async () => {
  device = await TestDevice.create();
});

describe('mileage rates, starting from 76 cents on January 1, 2027', () => {
  function addTrip(date: string, miles: number) {
    const values = { orderId: null, date, origin: '', destination: '', miles, roundTrip: false, purpose: '' };
    device.account.replica.commit('Logged a trip', [createRow('trips', createId(), values)]);
  }

  const getDeductionCents = () =>
    sumDeductionCents(device.listRows('trips'), selectMileageRates(device.state));

  it.each(['2026-07-01', '2027-01-01', '2027-02-01'])(
    'leaves an earlier trip alone when a rate starts on %s',
    effectiveFrom => {
      addTrip('2026-06-30', 100);

      device.dispatch(addMileageRate({ effectiveFrom, centsPerMile: 80 }));

      expect(getDeductionCents()).toBe(7600);
      expect(getCentsPerMile(selectMileageRates(device.state), effectiveFrom)).toBe(80);
    },
  );

  it('deducts each half of 2026 at its own rate when the rates are entered latest first', () => {
    addTrip('2026-03-01', 10_000);
    addTrip('2026-09-01', 10_000);

    device.dispatch(addMileageRate({ effectiveFrom: '2027-01-01', centsPerMile: 80 }));
    device.dispatch(addMileageRate({ effectiveFrom: '2026-07-01', centsPerMile: 76 }));
    device.dispatch(addMileageRate({ effectiveFrom: '2026-01-01', centsPerMile: 72.5 }));

    expect(getDeductionCents()).toBe(1_485_000);
  });

  it('replaces the rate of the same date when no trip is earlier', () => {
    device.dispatch(addMileageRate({ effectiveFrom: '2027-01-01', centsPerMile: 80 }));

    expect(device.listRows('mileageRates')).toMatchObject([{ centsPerMile: 80 }]);
  });

  it('applies a correction to every trip that the rate covers', () => {
    addTrip('2026-06-30', 100);

    device.dispatch(correctMileageRate(device.listRows('mileageRates')[0]!.id, 72.5));

    expect(getDeductionCents()).toBe(7250);
  });
});

describe('checklist templates', () => {
  it('keeps one template when two devices edit the same checklist', async () => {
    const tablet = await device.addSecondDevice();
    device.dispatch(saveChecklistTemplate('heloc', ['From the phone']));
    tablet.dispatch(saveChecklistTemplate('heloc', ['From the tablet']));

    await device.sync();
    await tablet.sync();

    expect(tablet.listRows('checklistTemplates')).toMatchObject([{ labels: ['From the tablet'] }]);
  });

  it('saves a template again after the standard steps were restored', async () => {
    device.dispatch(saveChecklistTemplate('heloc', ['First']));
    device.dispatch(
      deleteRows('checklistTemplates', [device.listRows('checklistTemplates')[0]!.id], 'a checklist'),
    );

    device.dispatch(saveChecklistTemplate('heloc', ['Second']));
    await device.sync();

    expect(device.listRows('checklistTemplates')).toMatchObject([{ labels: ['Second'] }]);
  });
});

it('keeps a profile field that changed while the form was open', () => {
  const profile = selectProfile(device.state);
  const { displayName, homeState, homeAddress } = profile;
  device.dispatch(updateProfile({ displayName: 'Dana Okafor' }));

  device.dispatch(
    editProfile(profile, { displayName, homeState, homeAddress, defaultFeeCents: 17500 }, 'profile'),
  );

  expect(selectProfile(device.state)).toMatchObject({ displayName: 'Dana Okafor', defaultFeeCents: 17500 });
});

it('completes an account deletion whose first reply was lost', async () => {
  device.services.network.state = 'losingReplies';
  await expect(device.dispatch(deleteAccountOnServer())).rejects.toThrow(NetworkError);
  device.services.network.state = 'online';

  await expect(device.dispatch(deleteAccountOnServer())).resolves.toBeUndefined();
});
