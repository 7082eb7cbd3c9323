import { instantOf } from './dates';
import type { Entitlement, Tier } from './types';

const OFFLINE_GRACE_MS = 7 * 86_400_000;

/** The tier that a cached entitlement gives while no newer check succeeds. */
export const tierAt = (entitlement: Entitlement | null, now: Date): Tier => {
  if (entitlement?.tier !== 'pro') return 'free';
  if (entitlement.plan === 'lifetime') return 'pro';
  const { expiresAt, lastVerifiedAt } = entitlement;
  const knownGoodUntil = Math.max(
    instantOf(lastVerifiedAt),
    instantOf(expiresAt ?? lastVerifiedAt)
  );
  return now.getTime() < knownGoodUntil + OFFLINE_GRACE_MS ? 'pro' : 'free';
};
