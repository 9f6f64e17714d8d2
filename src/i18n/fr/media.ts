import type * as en from '../en';
import type { Translation } from '../translation';

export const media: Translation<typeof en.media> = {
  addPhoto: 'Ajouter une photo',
  addNote: 'Note',
  photoName: 'Photo {{photoNumber}}',
  noCaption: 'Sans légende',
  noArea: 'Sans zone',
  noLocation: 'Sans position',
  imported: 'Importée',
  accuracy: '±{{metres, number}}\u00A0m',
  failedRetry: 'Échec · Relancer',
  placeholder: { offline: 'Non téléchargée', awaiting_upload: 'Non reçue', failed: 'Indisponible' },
  uploadState: {
    pending: 'En attente d’envoi',
    failed: 'Échec de l’envoi',
    remote: 'Encore sur le téléphone de son auteur',
    uploaded: 'Envoi terminé',
  },
  emptyPhotos: {
    title: 'Aucune photo',
    message:
      'Chaque photo est numérotée et enregistrée avec son heure et sa position, même hors ligne.',
  },
  emptyArchived: 'Rien n’a été ajouté ici avant l’archivage du dossier.',
  area: {
    label: 'Zone',
    new: 'Nouvelle zone',
    hint: 'Les prochaines photos porteront ce nom.',
    placeholder: 'Chambre sur cour',
    use: 'Utiliser',
  },
  rooms: {
    entrance: 'Entrée',
    livingRoom: 'Séjour',
    kitchen: 'Cuisine',
    bedroom: 'Chambre',
    bathroom: 'Salle de bains',
    hall: 'Couloir',
    basement: 'Sous-sol',
    garage: 'Garage',
    outside: 'Extérieur',
  },
  viewer: {
    title: 'Photo',
    position: '{{ordinalNumber, number}} sur {{totalCount, number}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    details: 'Détails',
    addCaption: 'Ajouter une légende',
    caption: 'Légende',
    editTitle: 'Modifier la photo {{photoNumber}}',
    offline: 'La photo complète n’est pas sur ce téléphone. Elle se chargera au retour du réseau.',
    awaiting_upload:
      'Cette photo est encore sur le téléphone de son auteur. Elle apparaîtra après son envoi.',
    failed: 'La photo n’a pas pu être chargée.',
    inFinalReport: 'Dans un rapport définitif · Non supprimable',
    deletedTitle: 'Cette photo a été supprimée',
    deletedMessage: 'L’historique du dossier indique par qui, et quand.',
  },
  details: {
    taken: 'Prise de vue',
    author: 'Ajoutée par',
    coordinates: 'Coordonnées',
    upload: 'Envoi',
    size: 'Taille',
    sha256: 'SHA-256',
    importedNotice:
      'Importée de la galerie. Jurat ne peut attester ni la date ni le lieu de la prise de vue.',
  },
  delete: {
    title: {
      photo: 'Supprimer cette photo\u00A0?',
      document: 'Supprimer «\u00A0{{name}}\u00A0»\u00A0?',
    },
    photo:
      'Elle sera retirée du dossier pour tous, et son numéro ne sera pas réattribué. Cette action est définitive.',
    document: 'Il sera retiré du dossier pour tous. Cette action est définitive.',
    done: { photo: 'Photo supprimée', document: 'Document supprimé' },
  },
  documents: {
    add: 'Ajouter un document',
    added: 'Document ajouté',
    emptyTitle: 'Aucun document',
    emptyMessage:
      'Joignez la demande, une décision de justice ou tout PDF ou image de 25\u00A0Mo au plus.',
    label: 'Libellé',
    labelPlaceholder: 'Contrat de bail',
    actions: 'Actions pour {{label}}',
    rejectedTitle: 'Ce fichier n’a pas été ajouté',
    pickAnother: 'Autre fichier',
    noViewer: 'Aucune application de ce téléphone ne peut ouvrir ce type de fichier.',
    preparing: 'Préparation du fichier',
  },
};
