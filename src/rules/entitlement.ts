import { instantOf } from './dates';
import type { Entitlement, Tier } from './types';

const HOUR_MS = 3_600_000;
const OFFLINE_GRACE_MS = 7 * 24 * HOUR_MS;

const knownGoodUntil = (entitlement: Entitlement): number => {
  const { plan, expiresAt, lastVerifiedAt } = entitlement;
  return plan === 'lifetime'
    ? Number.MAX_SAFE_INTEGER
    : Math.max(
        instantOf(lastVerifiedAt),
        instantOf(expiresAt ?? lastVerifiedAt)
      );
};

/** The tier that a cached entitlement gives while no newer check succeeds. */
export const tierAt = (entitlement: Entitlement | null, now: Date): Tier =>
  entitlement?.tier === 'pro' &&
  now.getTime() - knownGoodUntil(entitlement) < OFFLINE_GRACE_MS
    ? 'pro'
    : 'free';

/** Most checks repeat the cache. One that moves its end by under an hour does too. */
export const isWorthCaching = (
  answer: Entitlement,
  cached: Entitlement | null
): boolean => {
  if (answer.tier !== (cached?.tier ?? 'free')) return true;
  if (cached === null || answer.tier === 'free') return false;
  return (
    answer.plan !== cached.plan ||
    answer.trialActive !== cached.trialActive ||
    Math.abs(knownGoodUntil(answer) - knownGoodUntil(cached)) >= HOUR_MS
  );
};
