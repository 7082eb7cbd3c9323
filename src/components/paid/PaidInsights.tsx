export const PaidInsights = (_props: { personId: string }): null => null;
