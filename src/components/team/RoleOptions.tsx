import { ROLES, type Role } from '@jurat/domain/model/firm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateMember } from '../../api/membersApi';
import { ROLE_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { useFirmContext } from '../../context/SessionContext';
import { showToast } from '../../context/toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembershipAction } from '../../hooks/useMembershipAction';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { ConfirmDialog, OptionRow, SectionLabel } from '../common';

export function RoleOptions({ member, onChanged }: { member: TeamMember; onChanged: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const { actor } = useFirmContext();
  const isOnline = useIsOnline();
  const [roleToConfirm, setRoleToConfirm] = useState<Role | null>(null);
  const changeRole = useMembershipAction(
    (api, role: Role) => updateMember(api, member.id, { role }),
    {
      onSuccess(_result, role) {
        showToast({ type: 'success', message: t(`role.changed.${role}`, { name: member.name }) });
        onChanged();
      },
    },
  );

  function selectRole(role: Role) {
    if (role === member.role) {
      return;
    }
    if (member.id === actor.id) {
      setRoleToConfirm(role);
    } else {
      changeRole.mutate(role);
    }
  }

  return (
    <View role="radiogroup" aria-label={t('role.label')} style={styles.options}>
      <SectionLabel label={t('role.label')} />
      {ROLES.map(role => (
        <OptionRow
          key={role}
          icon={ROLE_APPEARANCE[role].icon}
          title={t(`common:role.${role}`)}
          description={t(`role.description.${role}`)}
          selected={role === member.role}
          disabled={role !== member.role && (!isOnline || changeRole.isPending)}
          onPress={() => selectRole(role)}
        />
      ))}
      {roleToConfirm && (
        <ConfirmDialog
          visible
          destructive
          icon="shield-off-outline"
          title={t('role.demoteSelfTitle')}
          message={t('role.demoteSelfMessage')}
          confirmLabel={t('role.demoteSelfConfirm')}
          loading={changeRole.isPending}
          onConfirm={() =>
            changeRole.mutate(roleToConfirm, { onError: () => setRoleToConfirm(null) })
          }
          onCancel={() => setRoleToConfirm(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
