import { isValidationKey } from '@jurat/domain/validation/messages';
import { useTranslation } from 'react-i18next';

/** Translates `message` when it is a schema's validation key, and otherwise returns it as is. */
export function useValidationMessage(message: string | undefined): string | undefined {
  const { t } = useTranslation('validation');
  return message && isValidationKey(message) ? t(message) : message;
}
