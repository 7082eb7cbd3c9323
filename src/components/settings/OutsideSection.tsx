export const OutsideSection = (): null => null;
