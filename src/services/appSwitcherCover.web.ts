/** A browser has no app switcher that a page can cover. */
export const coverInAppSwitcher = (): void => undefined;
