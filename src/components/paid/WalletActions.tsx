export const WalletActions = (_props: { personId: string }): null => null;
