export const followOutside = (): void => undefined;
export const withdrawFromOutside = (): Promise<void> => Promise.resolve();
