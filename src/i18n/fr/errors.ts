import type * as en from '../en';
import type { Translation } from '../translation';

export const errors: Translation<typeof en.errors> = {
  invalid_request: 'Certaines informations ne sont pas valides.',
  malformed_request: 'La demande n’a pas pu être lue.',
  request_too_large: 'C’est trop volumineux pour un seul envoi.',
  rate_limited: 'Trop de tentatives. Patientez quelques minutes, puis réessayez.',
  not_found: 'Cet élément n’est pas disponible.',
  internal_error: 'Le serveur a rencontré un problème. Réessayez dans un instant.',

  invalid_credentials: 'L’adresse e-mail ou le mot de passe est incorrect.',
  unauthenticated: 'Votre session a expiré. Reconnectez-vous.',
  device_revoked: 'Ce téléphone a été déconnecté depuis un autre appareil.',
  account_deleted: 'Votre compte a été supprimé.',
  incorrect_password: 'Ce mot de passe est incorrect.',
  invalid_reset_code: 'Ce code a expiré, a déjà servi ou ne correspond pas à cette adresse e-mail.',
  email_taken: 'Un compte existe déjà avec cette adresse e-mail.',

  firm_required: 'Créez ou rejoignez d’abord une étude.',
  already_member: 'Vous faites déjà partie d’une étude.',
  firm_limit_reached:
    'Ce serveur n’accepte plus de nouvelle étude. Demandez un code d’invitation à votre admin.',
  invalid_invite_code: 'Aucune étude n’a ce code d’invitation.',
  member_deactivated: 'Un admin a mis fin à votre accès à cette étude.',
  member_inactive: 'Ce membre est désactivé. Réactivez-le d’abord.',
  role_forbidden: 'Votre rôle ne le permet pas.',
  last_admin: 'Une étude doit avoir un admin. Nommez-en d’abord un autre.',

  case_not_found: 'Le serveur n’a pas encore reçu ce dossier.',
  item_not_found: 'Le serveur n’a pas encore reçu cet élément.',
  restore_incomplete:
    'Le serveur a été restauré. Cet élément attend la synchronisation du téléphone d’un collègue.',
  case_forbidden: 'Vous n’avez plus accès à ce dossier.',
  case_archived: 'Ce dossier est archivé et ne peut plus être modifié.',
  duplicate_id: 'Cet élément a déjà été ajouté.',
  due_date_before_creation: 'L’échéance ne peut pas précéder le jour de création du dossier.',
  invalid_assignee: 'Cette personne n’est plus un membre actif.',
  invalid_transition: 'Un dossier ne peut pas passer de l’un de ces statuts à l’autre.',
  stale_status: 'Quelqu’un a changé le statut de ce dossier avant vous.',
  media_in_final_report:
    'Cet élément figure dans un rapport définitif et ne peut pas être supprimé.',
  visit_outcome_recorded: 'Cette tentative a déjà un résultat.',

  file_too_large: 'Ce fichier dépasse 25\u00A0Mo.',
  file_empty: 'Ce fichier est vide.',
  file_truncated: 'Ce fichier est incomplet ou endommagé.',
  file_type_unsupported: 'Ce fichier n’est ni un PDF ni une image.',
  file_hash_mismatch: 'Le fichier a été altéré pendant son envoi au serveur.',
  server_storage_full: 'Le serveur n’a plus d’espace de stockage.',

  report_uploads_pending: 'Le PDF sera prêt dès que toutes ses photos auront été envoyées.',

  assistant_unavailable: 'Assistant indisponible, réessayez',
  assistant_not_configured:
    'L’assistant n’est pas configuré sur ce serveur. Contactez votre administrateur.',
  assistant_text_required: 'Écrivez ou sélectionnez d’abord du texte.',
  assistant_request_too_large:
    'Ce dossier contient plus de texte que l’assistant ne peut en lire (120\u00A0000 caractères). Partez plutôt du modèle de rapport.',

  network_unreachable: 'Le serveur est injoignable. Vérifiez votre connexion, puis réessayez.',
  request_timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
  device_storage_full: 'Ce téléphone n’a plus d’espace. Libérez-en, puis réessayez.',
  local_file_damaged:
    'Ce fichier n’a pas été enregistré en entier, peut-être parce que le téléphone s’est éteint. Ajoutez-le à nouveau.',
  local_file_missing: 'Ce fichier n’est plus sur le téléphone.',
  unexpected: 'Un problème est survenu. Réessayez.',
};
