export const AdSlot = (): null => null;
