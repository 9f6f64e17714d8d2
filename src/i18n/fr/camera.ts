import type * as en from '../en';
import type { Translation } from '../translation';

export const camera: Translation<typeof en.camera> = {
  savedCount_one: '{{count, number}} photo ajoutée',
  savedCount_other: '{{count, number}} photos ajoutées',
  saving: 'Enregistrement…',
  takePhoto: 'Prendre une photo',
  pickFromGallery: 'Choisir dans la galerie',
  tryAgain: 'Réessayer',
  viewLastPhoto: 'Voir la dernière photo',
  captionLabel: 'Légende de la dernière photo',
  captionPlaceholder: 'Légender cette photo',
  firstPhotoHint: 'Un appui par photo. Légendez maintenant ou plus tard.',
  flash: {
    auto: 'Flash\u00A0: automatique',
    on: 'Flash\u00A0: activé',
    off: 'Flash\u00A0: désactivé',
  },
  zoom: 'Zoom',
  location: {
    searching: 'Recherche de la position…',
    located: 'Position {{accuracy}} · {{time}}',
    turnOn: 'Sans position · Activer',
    help: {
      denied: 'Jurat n’a pas accès à votre position. Autorisez-le dans les réglages du téléphone.',
      unavailable:
        'Vérifiez que la localisation est activée dans les réglages du téléphone. En intérieur ou en sous-sol, le signal peut manquer.',
    },
    consequence:
      'Vous pouvez continuer à prendre des photos. Elles sont enregistrées sans coordonnées.',
  },
  denied: {
    title: 'Appareil photo non autorisé',
    message:
      'Jurat a besoin de l’appareil photo pour ce dossier. Les photos n’apparaissent pas dans la galerie du téléphone.',
  },
  unavailable: {
    title: 'Appareil photo indisponible',
    message:
      'L’appareil photo n’a pas démarré. Fermez les autres applications qui l’utilisent, puis réessayez.',
  },
  archived: {
    title: 'Ce dossier est archivé',
    message: 'Il n’est plus possible d’y ajouter des photos.',
  },
  failure: {
    notTaken: 'La photo n’a pas été prise.',
    captions_one: '{{count, number}} légende non enregistrée.',
    captions_other: '{{count, number}} légendes non enregistrées.',
    discardTitle: 'Quitter sans enregistrer\u00A0?',
    discardMessage: '{{summary}} Si vous quittez, ce texte sera perdu. Vos photos sont conservées.',
    stay: 'Rester',
  },
  unsaved: {
    photoCount_one: '{{count, number}} photo reste à enregistrer.',
    photoCount_other: '{{count, number}} photos restent à enregistrer.',
    storageFull: 'Libérez de l’espace sur ce téléphone.',
    retrying: 'Jurat réessaie automatiquement.',
    view: 'Voir',
    title: 'Photos à enregistrer',
    explanation:
      'Chaque photo reste sur ce téléphone avec son heure et sa position, et rejoint son dossier dès que possible.',
    discardLabel: 'Supprimer la photo, {{dateTime}}',
    discardTitle: 'Supprimer cette photo\u00A0?',
    discardMessage: 'Elle n’a pas été ajoutée à son dossier, et il n’en existe aucune copie.',
  },
  import: {
    title: 'Ajout des photos',
    progress: '{{processedCount, number}} sur {{totalCount, number}}',
    addedCount_one: '{{count, number}} photo importée',
    addedCount_other: '{{count, number}} photos importées',
    failedCount_one: '{{count, number}} photo n’a pas pu être ajoutée',
    failedCount_other: '{{count, number}} photos n’ont pas pu être ajoutées',
    unnamedFile: 'Image {{ordinalNumber, number}} de votre sélection',
    unsupportedType: 'Ce fichier n’est pas une image que ce téléphone peut lire.',
  },
};
