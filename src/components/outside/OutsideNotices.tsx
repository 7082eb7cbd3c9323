export const OutsideNotices = (): null => null;
