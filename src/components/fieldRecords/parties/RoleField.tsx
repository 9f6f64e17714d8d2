import { PARTY_ROLES, type PartyRole } from '@jurat/domain/model/fieldRecords';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { Field, RadioPills } from '../../common';

export function RoleField({
  value,
  onChange,
}: {
  value: PartyRole;
  onChange: (role: PartyRole) => void;
}) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  return (
    <Field label={t('parties.role')}>
      <View role="radiogroup" aria-label={t('parties.role')} style={styles.pills}>
        <RadioPills
          options={PARTY_ROLES}
          value={value}
          getLabel={role => t(`common:partyRole.${role}`)}
          onChange={onChange}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
