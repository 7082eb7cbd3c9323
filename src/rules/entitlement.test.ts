import fc from 'fast-check';
import { tierAt } from './entitlement';
import type { Entitlement } from './types';

const WEEK_MS = 7 * 86_400_000;
const instant = fc.integer({ min: 1.7e12, max: 1.9e12 });

const monthly = (verified: number, expires: number | null): Entitlement => ({
  tier: 'pro',
  plan: 'monthly',
  trialActive: false,
  expiresAt: expires === null ? null : new Date(expires).toISOString(),
  lastVerifiedAt: new Date(verified).toISOString(),
});

test('a subscription holds for 7 days from the later of its expiry and its check', () => {
  fc.assert(
    fc.property(instant, fc.option(instant), (verified, expires) => {
      const cached = monthly(verified, expires);
      const end = Math.max(verified, expires ?? 0) + WEEK_MS;
      expect(tierAt(cached, new Date(end - 1))).toBe('pro');
      expect(tierAt(cached, new Date(end))).toBe('free');
    }),
    { seed: 1 }
  );
});

test('lifetime never lapses', () => {
  const lifetime: Entitlement = { ...monthly(0, null), plan: 'lifetime' };
  expect(tierAt(lifetime, new Date('2100-01-01'))).toBe('pro');
});

test('owning nothing applies at once', () => {
  const none: Entitlement = { ...monthly(0, null), tier: 'free', plan: null };
  expect(tierAt(none, new Date(0))).toBe('free');
  expect(tierAt(null, new Date(0))).toBe('free');
});
