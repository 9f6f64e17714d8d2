import { CatalogueError } from '@jurat/domain/errors';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode } from '../services/failureCode';

/** Returns a function that describes any failure in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    error => {
      // A newer server can send a code that this version of the app cannot translate.
      const defaultValue = error instanceof CatalogueError ? error.message : t('unexpected');
      return t(getFailureCode(error), { defaultValue });
    },
    [t],
  );
}
