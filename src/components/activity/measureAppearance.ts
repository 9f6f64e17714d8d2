import type { Appearance } from '../../constants/appearance';
import type { Measure } from '../../types/activity';

export const MEASURE_APPEARANCE: Record<Measure, Appearance> = {
  opened: { icon: 'briefcase-plus-outline', colorVariant: 'blue' },
  closed: { icon: 'check-circle-outline', colorVariant: 'green' },
  reports: { icon: 'seal', colorVariant: 'violet' },
  photos: { icon: 'camera-outline', colorVariant: 'teal' },
};
