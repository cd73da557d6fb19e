import { US_STATES } from '../../constants/states';
import { buildNotice } from './notice';
import { buildDefaultRequirements } from './requirements';

const confirmedTexas = { ...buildDefaultRequirements('TX'), confirmedOn: '2027-01-20' };

it('stays confirmed until the day before the anniversary', () => {
  expect(buildNotice(confirmedTexas, '2028-01-19')).toMatchObject({
    isConfirmed: true,
    title: 'You checked Texas’s rules',
    message: 'On Jan 20, 2027. Inkroute gives no legal advice.',
  });
});

it('asks again on the anniversary', () => {
  expect(buildNotice(confirmedTexas, '2028-01-20').isConfirmed).toBe(false);
});

it('names each of the 50 states, DC and the five territories', () => {
  expect(new Set(US_STATES.map(state => state.code)).size).toBe(56);
  for (const { code, name } of US_STATES) {
    expect(buildNotice(buildDefaultRequirements(code), '2027-01-20').title).toContain(name);
  }
});
