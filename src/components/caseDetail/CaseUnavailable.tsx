import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollScreen, StackHeader } from '../common';

/** A whole screen, which replaces any screen of a case that is no longer in the store. */
export function CaseUnavailable() {
  const { t } = useTranslation('caseDetail');
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title={t('title')} onBack={navigation.goBack} />}>
      <EmptyState
        icon="folder-lock-outline"
        colorVariant="grey"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{
          label: t('unavailable.action'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Cases' })),
        }}
      />
    </ScrollScreen>
  );
}
