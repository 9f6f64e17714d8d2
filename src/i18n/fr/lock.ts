import type * as en from '../en';
import type { Translation } from '../translation';

export const lock: Translation<typeof en.lock> = {
  title: 'Jurat est verrouillé',
  message: 'Utilisez votre visage, votre empreinte ou le code du téléphone pour voir vos dossiers.',
  unlock: 'Déverrouiller',
  unlockPrompt: 'Déverrouiller Jurat',
  disablePrompt: 'Désactiver le verrouillage',
  signOutMessage:
    'Il vous faudra votre mot de passe et du réseau pour vous reconnecter. Le travail non envoyé reste sur ce téléphone.',
  setting: {
    title: 'Verrouillage',
    hint: 'Au lancement de Jurat, après une veille ou {{minutes}} minutes d’absence',
    unavailable: 'Définissez d’abord un code sur ce téléphone. Indisponible avant Android 11.',
  },
};
