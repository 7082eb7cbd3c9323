export const PaidTierSection = (): null => null;
