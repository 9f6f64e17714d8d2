import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../components/common';

export function CasesScreen() {
  const { t } = useTranslation('navigation');
  return <Screen header={<TabHeader title={t('Cases')} />}>{null}</Screen>;
}
