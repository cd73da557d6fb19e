import { findCarrierName } from './carrier';

it.each([
  ['9865 7878 8855', 'FedEx'],
  ['1z999aa10123456784', 'UPS'],
  ['9400 1112 0108 0805 4830 16', 'USPS'],
  ['3318810025', 'DHL'],
])('recognizes %s as %s', (trackingNumber, expectedName) => {
  expect(findCarrierName(trackingNumber)).toBe(expectedName);
});

it.each(['', 'left at the front desk', '9865 7878 8856'])('recognizes no carrier in "%s"', text => {
  expect(findCarrierName(text)).toBeUndefined();
});
