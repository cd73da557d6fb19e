import { FIELD_LIMITS } from '../../types/fieldLimits';
import { extendSignature, sanitizeSignature } from './signature';

it('scales a stroke to the view box and keeps it inside', () => {
  const dot = extendSignature('', { x: 10, y: 20, padWidth: 300, startsStroke: true });

  expect(extendSignature(dot, { x: 400, y: -5, padWidth: 300, startsStroke: false })).toBe(
    'M20 40L20 40L600 0',
  );
});

it('stops growing at the stored length', () => {
  const fullPath = 'M1 1L1 1'.repeat(FIELD_LIMITS.JournalPayload.signature / 8);

  expect(extendSignature(fullPath, { x: 9, y: 9, padWidth: 300, startsStroke: false })).toBe(fullPath);
});

it('draws only the well-formed strokes of an altered signature', () => {
  expect(sanitizeSignature('L5 5 text M1 2L3 4 Q')).toBe('M1 2L3 4');
});
