export const followPaidTier = (): void => undefined;
export const withdrawPaidTier = (): Promise<void> => Promise.resolve();
