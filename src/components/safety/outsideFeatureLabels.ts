import type { OutsideFeature } from '../../rules/safety';

export const OUTSIDE_FEATURE_LABELS: Record<OutsideFeature, string> = {
  notification: 'weekly notification',
  nickname: 'contact nicknames',
  widget: 'widget',
  shortcuts: 'voice and shortcuts',
};
