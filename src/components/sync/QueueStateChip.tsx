import { useTranslation } from 'react-i18next';
import { SYNC_STATE_APPEARANCE } from '../../constants/appearance';
import type { QueueState } from '../../database/queuedItems';
import { Chip } from '../common';

export function QueueStateChip({ state, onPress }: { state: QueueState; onPress?: () => void }) {
  const { t } = useTranslation('caseDetail');
  return (
    <Chip label={t(`queueState.${state}`)} onPress={onPress} {...SYNC_STATE_APPEARANCE[state]} />
  );
}
