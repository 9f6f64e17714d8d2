import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen, StackHeader } from '../common';

/** A whole screen, for the states in which there is no report to display. */
export function ReportFallback({ children }: { children: ReactNode }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title={t('title')} onBack={navigation.goBack} />}>
      {children}
    </ScrollScreen>
  );
}
