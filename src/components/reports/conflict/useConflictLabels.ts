import type { Report } from '@jurat/domain/model/report';
import type { DifferingPassage } from '@jurat/domain/reports/textDiff';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../../context/SessionContext';
import { useMemberName } from '../../../hooks/useMemberName';
import { useReportLabels } from '../useReportLabels';

export function useConflictLabels(conflictDraft: Report, latestReport: Report | undefined) {
  const { t } = useTranslation('reports', { keyPrefix: 'conflict' });
  const { actor } = useFirmContext();
  const { formatItems } = useReportLabels();
  const getMemberName = useMemberName();
  const hasOneAuthor = conflictDraft.updatedBy === latestReport?.updatedBy;

  return {
    describeConflict(): string {
      if (!latestReport) {
        return t('withNothing');
      }
      if (latestReport.status === 'final') {
        return t('withFinal', { version: latestReport.version });
      }
      if (hasOneAuthor) {
        return t('twoDevices');
      }
      const [name = '', otherName] = [conflictDraft.updatedBy, latestReport.updatedBy]
        .filter(memberId => memberId !== actor.id)
        .map(getMemberName);
      return otherName ? t('betweenColleagues', { name, otherName }) : t('withColleague', { name });
    },

    describeDifferences(passages: DifferingPassage[]): string {
      if (passages.length === 0) {
        return t('identical');
      }
      const differences = t('differenceCount', { count: passages.length });
      const headings = [...new Set(passages.flatMap(({ heading }) => heading || []))];
      return headings.length > 0
        ? t('differencesIn', { differences, headings: formatItems(headings) })
        : differences;
    },

    getCardLabels({ status, version, updatedBy }: Report): { title: string; keepLabel: string } {
      if (status === 'final') {
        return { title: t('finalVersion', { version }), keepLabel: t('keepFinal') };
      }
      const name = getMemberName(updatedBy);
      const labels =
        updatedBy === actor.id
          ? { title: t('ownVersion'), keepLabel: t('keepOwn') }
          : { title: t('memberVersion', { name }), keepLabel: t('keepMember', { name }) };
      return hasOneAuthor ? { ...labels, keepLabel: t('keepThis') } : labels;
    },
  };
}
