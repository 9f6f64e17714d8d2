import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getLocalDateTime } from './localDateTime';

/** Returns the schema of a local date-time that is entered afterwards. */
export function usePastTimeSchema() {
  const { t } = useTranslation('fieldRecords');
  return z.string().refine(value => value <= getLocalDateTime(), t('visit.inFuture'));
}
