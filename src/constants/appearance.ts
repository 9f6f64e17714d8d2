import type { CaseStatus, CaseType } from '@jurat/domain/model/case';
import type { Role } from '@jurat/domain/model/firm';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ColorVariant } from './theme';

export type IconName = MaterialDesignIconsIconName;

export interface Appearance {
  icon: IconName;
  colorVariant: ColorVariant;
}

export const CASE_TYPE_APPEARANCE: Record<CaseType, Appearance> = {
  finding: { icon: 'camera-outline', colorVariant: 'indigo' },
  service: { icon: 'email-seal-outline', colorVariant: 'indigo' },
  enforcement: { icon: 'clipboard-list-outline', colorVariant: 'indigo' },
  other: { icon: 'shape-outline', colorVariant: 'indigo' },
};

export const CASE_STATUS_APPEARANCE: Record<CaseStatus, Appearance> = {
  new: { icon: 'inbox-outline', colorVariant: 'grey' },
  assigned: { icon: 'account-check-outline', colorVariant: 'blue' },
  on_site: { icon: 'map-marker-outline', colorVariant: 'teal' },
  drafting: { icon: 'pencil-outline', colorVariant: 'amber' },
  review: { icon: 'file-eye-outline', colorVariant: 'violet' },
  closed: { icon: 'check-circle-outline', colorVariant: 'green' },
  archived: { icon: 'archive-outline', colorVariant: 'grey' },
};

export const ROLE_APPEARANCE: Record<Role, Appearance> = {
  officer: { icon: 'badge-account-outline', colorVariant: 'teal' },
  clerk: { icon: 'clipboard-text-outline', colorVariant: 'blue' },
  admin: { icon: 'shield-account-outline', colorVariant: 'indigo' },
};

export const SYNC_STATE_APPEARANCE: Record<'pending' | 'failed' | 'synced', Appearance> = {
  pending: { icon: 'cloud-upload-outline', colorVariant: 'amber' },
  failed: { icon: 'cloud-alert-outline', colorVariant: 'red' },
  synced: { icon: 'cloud-check-outline', colorVariant: 'green' },
};
