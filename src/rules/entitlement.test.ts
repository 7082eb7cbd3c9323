import fc from 'fast-check';
import { isWorthCaching, tierAt } from './entitlement';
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

test('only an answer that changes something is worth caching', () => {
  const HOUR_MS = 3_600_000;
  const none: Entitlement = { ...monthly(0, null), tier: 'free', plan: null };
  const expiring = monthly(0, WEEK_MS);
  const open = monthly(0, null);
  expect(isWorthCaching(none, null)).toBe(false);
  expect(isWorthCaching(monthly(HOUR_MS, WEEK_MS), expiring)).toBe(false);
  expect(isWorthCaching(monthly(HOUR_MS - 1, null), open)).toBe(false);

  expect(isWorthCaching(open, null)).toBe(true);
  expect(isWorthCaching(none, open)).toBe(true);
  expect(isWorthCaching(monthly(HOUR_MS, null), open)).toBe(true);
  expect(isWorthCaching(monthly(0, 5 * WEEK_MS), expiring)).toBe(true);
  expect(isWorthCaching({ ...open, plan: 'yearly' }, open)).toBe(true);
});
