import fc from 'fast-check';
import { LIFE_STYLES, MAX_LIVES_CHOICES } from '../../rules/types';
import { arrangeLives } from './arrangement';

test('every row of lives fits its room, and sprites scale by whole numbers', () => {
  const room = fc.record({
    width: fc.integer({ min: 250, max: 530 }),
    height: fc.integer({ min: 56, max: 200 }),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...MAX_LIVES_CHOICES),
      fc.constantFrom(...LIFE_STYLES),
      room,
      fc.boolean(),
      (count, style, size, pixelated) => {
        const { perRow, pitch, width, height } = arrangeLives(
          count,
          style,
          size,
          pixelated
        );
        expect(perRow * pitch).toBeLessThanOrEqual(size.width);
        expect(Math.ceil(count / perRow) * height).toBeLessThanOrEqual(
          size.height
        );
        expect(height).toBeGreaterThanOrEqual(24);
        if (pixelated) expect([height % 24, pitch >= width]).toEqual([0, true]);
      }
    ),
    { seed: 2027, numRuns: 500 }
  );
});
