import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../constants/appearance';
import type { QueueState } from '../../database/queuedItems';
import { Chip } from '../common';

const APPEARANCES: Record<QueueState, Appearance> = {
  pending: { icon: 'cloud-upload-outline', colorVariant: 'amber' },
  failed: { icon: 'cloud-alert-outline', colorVariant: 'red' },
};

export function QueueStateChip({ state, onPress }: { state: QueueState; onPress?: () => void }) {
  const { t } = useTranslation('caseDetail');
  return <Chip label={t(`queueState.${state}`)} onPress={onPress} {...APPEARANCES[state]} />;
}
