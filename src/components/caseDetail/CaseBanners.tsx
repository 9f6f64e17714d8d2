import type { Case } from '@jurat/domain/model/case';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { Banner } from '../common';

interface CaseBannersProps {
  caseRow: Case;
  onOpenReports: () => void;
}

export function CaseBanners({ caseRow, onOpenReports }: CaseBannersProps) {
  const { t } = useTranslation('caseDetail');
  const { formatFullDate } = useFormatters();
  const getMemberName = useMemberName();
  const { archivedAt, withdrawnAt, withdrawalReason, reviewComment, reviewCommentBy } = caseRow;

  return (
    <>
      {archivedAt !== null && (
        <Banner
          icon="archive-lock-outline"
          title={t('banners.readOnly')}
          message={t('banners.archived', { date: formatFullDate(archivedAt) })}
        />
      )}
      {withdrawnAt !== null && withdrawalReason !== null && (
        <Banner
          icon="cancel"
          title={t('banners.withdrawn', { date: formatFullDate(withdrawnAt) })}
          message={withdrawalReason}
        />
      )}
      {reviewComment !== null && reviewCommentBy !== null && (
        <Banner
          colorVariant="amber"
          icon="comment-arrow-left-outline"
          title={t('banners.sentBack', { name: getMemberName(reviewCommentBy) })}
          message={reviewComment}
        />
      )}
      {caseRow.hasConflict && archivedAt === null && (
        <Banner
          colorVariant="red"
          icon="call-split"
          title={t('banners.conflictTitle')}
          message={t('banners.conflict')}
          action={{ label: t('banners.conflictAction'), onPress: onOpenReports }}
        />
      )}
    </>
  );
}
