import { combineDateAndTime } from '../../src/domain/dates';
import type { RowValues } from '../../src/types/records';
import { addCompany, addOrder } from '../support/records';
import { captureScreen, test } from './capture';

const toJanuaryInstant = (day: number, time: string) => combineDateAndTime(`2027-01-${day}`, time);

test('calendar', async ({ account, openPhone }) => {
  const phone = await openPhone({ ...account, time: new Date(toJanuaryInstant(20, '12:40')) });
  await phone.tap('Calendar', 'tab');
  await captureScreen(phone, 'calendar-empty');

  const companyId = await addCompany(account);
  const orders: [string, Partial<RowValues<'orders'>>][] = [
    ['Tom Becker', { startsAt: toJanuaryInstant(19, '09:30'), status: 'no_show' }],
    [
      'Luis Delgado',
      {
        startsAt: toJanuaryInstant(19, '16:30'),
        status: 'completed',
        documentsStatus: 'with_me',
        dueBackAt: toJanuaryInstant(20, '17:00'),
      },
    ],
    ['Grace Whitfield', { startsAt: toJanuaryInstant(20, '09:00') }],
    ['Ada Okafor', { startsAt: toJanuaryInstant(20, '14:00'), durationMinutes: 90 }],
    [
      'Maximiliana Guadalupe de los Santos Featherstonehaugh-Wolfeschlegel',
      { startsAt: toJanuaryInstant(20, '21:00') },
    ],
    ['Wei Chen', { startsAt: toJanuaryInstant(21, '11:00') }],
    ['Priya Raman', { startsAt: toJanuaryInstant(22, '10:30') }],
    ['Ana Novak', { startsAt: toJanuaryInstant(22, '11:00') }],
    ['Sam Ellis', { startsAt: null, appointmentDate: '2027-01-21', status: 'accepted' }],
    ['June Ford', { startsAt: toJanuaryInstant(23, '13:00') }],
  ];
  for (const [signerName, values] of orders) {
    await addOrder(account, companyId, { signerNames: [signerName], ...values });
  }
  await phone.expectText('Ford');
  await captureScreen(phone, 'calendar');
  await phone.tap(/^Wednesday, January 20/);
  await captureScreen(phone, 'calendar-day');
  await phone.tap('Close sheet');
  for (let index = 0; index < 4; index += 1) {
    await phone.tap('Previous week');
  }
  await captureScreen(phone, 'calendar-other-week');
  await phone.tap(/^Friday, December 25/);
  await captureScreen(phone, 'calendar-holiday');
});
