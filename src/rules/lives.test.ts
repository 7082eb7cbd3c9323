import fc from 'fast-check';
import { lifeStates, replayLives, restoreDelta } from './lives';
import { MAX_LIVES_CHOICES } from './types';

const SEEDED = { seed: 2027 };
const maxLives = fc.constantFrom(...MAX_LIVES_CHOICES);
const steps = fc.array(
  fc.constantFrom(
    { kind: 'fight', delta: -0.5 },
    { kind: 'fight', delta: -1 },
    { kind: 'goodDay', delta: 1 },
    { kind: 'unsafe', delta: 0 },
    { kind: 'lastChance', delta: 1 },
    { kind: 'restore', delta: 1 }
  ),
  { maxLength: 60, size: 'max' }
);

test('lives stay between 0 and the maximum, in halves, and are drawn as that many', () => {
  fc.assert(
    fc.property(steps, maxLives, (history, max) => {
      const lives = replayLives(history, max);
      const worth = { full: 1, half: 0.5, spent: 0 };
      const drawn = lifeStates(lives, max).map((state) => worth[state]);
      expect(drawn).toHaveLength(max);
      expect(drawn.reduce((sum, part) => sum + part)).toBe(lives);
    }),
    SEEDED
  );
});

test('unsafe moments never change the lives', () => {
  fc.assert(
    fc.property(steps, maxLives, (history, max) => {
      const without = history.filter(({ kind }) => kind !== 'unsafe');
      expect(replayLives(history, max)).toBe(replayLives(without, max));
    }),
    SEEDED
  );
});

test('a fight always shows, however many good days came before it', () => {
  fc.assert(
    fc.property(steps, maxLives, (history, max) => {
      const after = replayLives(
        [...history, { kind: 'fight', delta: -0.5 }],
        max
      );
      expect(after).toBe(Math.max(0, replayLives(history, max) - 0.5));
    }),
    SEEDED
  );
});

test('a restore gives exactly one life', () => {
  fc.assert(
    fc.property(steps, maxLives, (history, max) => {
      const delta = restoreDelta(replayLives(history, max));
      expect([0, 0.5, 1]).toContain(delta);
      expect(replayLives([...history, { kind: 'restore', delta }], max)).toBe(
        1
      );
    }),
    SEEDED
  );
});
