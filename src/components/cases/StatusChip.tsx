import type { CaseStatus } from '@jurat/domain/model/case';
import { useTranslation } from 'react-i18next';
import { CASE_STATUS_APPEARANCE } from '../../constants/appearance';
import { Chip } from '../common';

export function StatusChip({ status }: { status: CaseStatus }) {
  const { t } = useTranslation();
  const { colorVariant } = CASE_STATUS_APPEARANCE[status];
  return <Chip label={t(`caseStatus.${status}`)} colorVariant={colorVariant} />;
}
