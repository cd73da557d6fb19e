import { insertDateSlashes, parseTypedDate } from './typedDate';

it.each(['08/14/2029', '8/14/2029', '08142029', '8-14-2029', ' 8.14.2029 ', '2029-08-14'])(
  'reads %p',
  text => {
    expect(parseTypedDate(text)).toBe('2029-08-14');
  },
);

it.each(['', '08/14', '08/2029', '14/08/2029', '8/14/29', '02/30/2029', '08/14/202', 'soon'])(
  'refuses %p',
  text => {
    expect(parseTypedDate(text)).toBeNull();
  },
);

it('adds the slashes as digits are typed', () => {
  expect([...'08142029'].reduce((text, digit) => insertDateSlashes(text + digit), '')).toBe('08/14/2029');
});
