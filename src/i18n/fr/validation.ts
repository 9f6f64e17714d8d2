import type * as en from '../en';
import type { Translation } from '../translation';

export const validation: Translation<typeof en.validation> = {
  required: 'Renseignez ce champ.',
  unsupportedCharacter: 'Ce texte contient un caractère impossible à enregistrer. Ressaisissez-le.',
  titleLength: 'Saisissez de 3 à 120 caractères.',
  nameTooLong: 'Saisissez 120 caractères au plus.',
  shortTextTooLong: 'Saisissez 500 caractères au plus.',
  longTextTooLong: 'Saisissez 10\u00A0000 caractères au plus.',
  reportTooLong: 'Un rapport contient 60\u00A0000 caractères au plus.',
  invalidDate: 'Choisissez une date.',
  invalidEmail: 'Saisissez une adresse e-mail comme nom@example.org.',
  passwordTooShort: 'Saisissez au moins 10 caractères.',
  inviteCodeLength: 'Un code d’invitation compte 8 lettres et chiffres.',
  resetCodeLength: 'Un code de réinitialisation compte 12 lettres et chiffres.',
  invalidTimeZone: 'Choisissez un fuseau horaire.',
  invalidCurrency: 'Choisissez une devise.',
  invalidQuantity: 'Saisissez un nombre entier de 1 à 99\u00A0999.',
  amountTooLarge: 'Saisissez 100\u00A0000\u00A0000 au plus.',
  fileEmpty: 'Ce fichier est vide.',
  fileTooLarge: 'Ce fichier dépasse 25\u00A0Mo.',
  departureBeforeArrival: 'Le départ ne peut pas précéder l’arrivée.',
};
