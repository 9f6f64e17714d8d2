import type { Case } from '@jurat/domain/model/case';
import type { Report } from '@jurat/domain/model/report';
import type { CitationProblem } from '@jurat/domain/reports/citationTracking';
import { formatList, formatPhotoCitation } from '@jurat/domain/reports/reportFormats';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useMemberName } from '../../hooks/useMemberName';

const MAX_DESCRIBED_PROBLEMS = 2;

/** Returns the phrases that several report screens share, in the interface's language. */
export function useReportLabels() {
  const { t } = useTranslation(['reports', 'common']);
  const { formatDateTime } = useFormatters();
  const getMemberName = useMemberName();
  const language = useLanguage();

  function describeProblem(problem: CitationProblem): string {
    return problem.kind === 'renumbered'
      ? t('editor.renumbered', problem)
      : t(`editor.${problem.kind}`, problem);
  }

  return {
    formatReference: (caseRow: Case) => caseRow.reference ?? t('common:pendingReference'),
    formatByline: (report: Report) =>
      t('byline', {
        name: getMemberName(report.updatedBy),
        time: formatDateTime(report.updatedAt),
      }),
    formatItems: (items: string[]) => formatList(items, language),
    describeAwaitedPhotos: (photoNumbers: number[]) =>
      t('pdf.waiting', { citation: formatPhotoCitation(photoNumbers, language) }),
    describeCitationProblems(problems: CitationProblem[]): string {
      const sentences = problems.slice(0, MAX_DESCRIBED_PROBLEMS).map(describeProblem);
      if (problems.length > sentences.length) {
        sentences.push(t('editor.moreProblems', { count: problems.length - sentences.length }));
      }
      return sentences.join(' ');
    },
  };
}
