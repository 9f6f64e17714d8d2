import type * as en from '../en';
import type { Translation } from '../translation';

export const assistant: Translation<typeof en.assistant> = {
  action: {
    draft: 'Rédiger à partir du dossier',
    restructure: 'Restructurer',
    rephrase: 'Reformuler l’extrait',
  },
  progress: {
    draft: 'Rédaction à partir du dossier…',
    restructure: 'Restructuration de votre texte…',
    rephrase: 'Reformulation de l’extrait…',
  },
  needsConnection: 'Connexion requise',
  correctCitationsFirst: 'Corrigez d’abord les renvois aux photos.',
  unavailable: 'Assistant indisponible, réessayez',
  suggestion: {
    title: 'Suggestion',
    subtitle: 'Votre texte ne change que si vous acceptez',
    changes: 'Changements',
    newText: 'Nouveau texte',
    accept: 'Accepter',
    unchanged: 'L’assistant ne propose aucun changement.',
    unsupportedTitle_one: '{{count, number}} détail à vérifier.',
    unsupportedTitle_other: '{{count, number}} détails à vérifier.',
    unsupported_one: '{{facts}} ne figure pas dans vos notes, vos légendes ou votre texte.',
    unsupported_other: '{{facts}} ne figurent pas dans vos notes, vos légendes ou votre texte.',
    droppedTitle_one: '{{count, number}} détail omis.',
    droppedTitle_other: '{{count, number}} détails omis.',
    dropped_one: '{{facts}} figure dans votre texte, mais pas dans la suggestion.',
    dropped_other: '{{facts}} figurent dans votre texte, mais pas dans la suggestion.',
    withheld: 'Les noms et adresses du dossier ont été masqués',
    seeRequest: 'Voir l’envoi',
    merged: 'Suggestion acceptée. Ce que vous avez saisi entre-temps est conservé.',
    inserted:
      'Vous avez modifié ce passage entre-temps\u00A0: la suggestion a été ajoutée à sa suite.',
  },
  request: {
    title: 'Ce qui a été envoyé',
    subtitle: 'Les images, documents et positions ne sont jamais envoyés',
    readable: 'Lisible',
    exact: 'Requête exacte',
    withheld: 'Masqué, puis rétabli sur ce téléphone',
    case: 'Dossier',
    notes: 'Notes',
    captions: 'Légendes des photos',
    parties: 'Personnes',
    visits: 'Passages',
    inventoryItems: 'Biens',
    body: 'Texte du rapport',
    selection: 'Extrait sélectionné',
  },
};
