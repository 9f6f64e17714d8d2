import { findLatestReport } from '@jurat/domain/reports/reportSelectors';
import { diffWords, listDifferingPassages } from '@jurat/domain/reports/textDiff';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext, useSession } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { useAction } from '../../../hooks/useAction';
import { useReportNavigation } from '../../../hooks/useReportNavigation';
import {
  chooseReportText,
  combineReports,
  type ReportContent,
} from '../../../services/reports/conflictResolution';
import { countExcessCharacters, EMPTY_CONTENT } from '../../../services/reports/draftStorage';
import { Banner, BottomBar, Button, ScrollScreen, SectionLabel, StackHeader } from '../../common';
import type { LoadedReport } from '../ReportLoader';
import { useConflictLabels } from './useConflictLabels';
import { VersionCard } from './VersionCard';

export function ConflictComparison({ caseRow, rows, report: conflictDraft }: LoadedReport) {
  const { t } = useTranslation(['reports', 'errors']);
  const navigation = useNavigation();
  const session = useSession();
  const { language } = useFirmContext().firm;
  const { returnToReports, openNewEditor } = useReportNavigation(caseRow.id);
  const [showsFullText, setShowsFullText] = useState(false);
  const { reports, photos } = rows;
  const latestReport = findLatestReport(reports);
  const labels = useConflictLabels(conflictDraft, latestReport);

  // With no other report, the draft is compared with itself, so that nothing is highlighted.
  const oldText = (latestReport ?? conflictDraft).body;
  const newText = conflictDraft.body;
  const passages = useMemo(() => listDifferingPassages(oldText, newText), [oldText, newText]);
  const diffs = useMemo(
    () =>
      (showsFullText || !latestReport ? [{ oldText, newText }] : passages).map(passage =>
        diffWords(passage.oldText, passage.newText),
      ),
    [showsFullText, latestReport, oldText, newText, passages],
  );
  const combinedContent = useMemo(
    () => latestReport && combineReports(conflictDraft, latestReport, photos, language),
    [conflictDraft, latestReport, photos, language],
  );

  const chooseText = (content: ReportContent) =>
    chooseReportText(session, { reports, competingDraft: conflictDraft, content });
  const combination = useAction(chooseText, { onSuccess: openNewEditor });
  const choice = useAction(chooseText, {
    onSuccess() {
      showToast({ type: 'success', message: t('conflict.resolved') });
      returnToReports();
    },
  });
  const isSaving = choice.isPending || combination.isPending;
  const isArchived = caseRow.status === 'archived';

  const footer = combinedContent && !isArchived && (
    <BottomBar>
      {countExcessCharacters(combinedContent.body) > 0 ? (
        <Banner message={t('conflict.tooLongToCombine')} />
      ) : (
        <Button
          icon="call-merge"
          label={t('conflict.combine')}
          disabled={isSaving}
          onPress={() => combination.mutate(combinedContent)}
        />
      )}
    </BottomBar>
  );

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t(latestReport ? 'conflict.title' : 'title')}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      <Banner colorVariant="red" icon="call-split" message={labels.describeConflict()} />
      {isArchived && <Banner icon="archive-outline" message={t('errors:case_archived')} />}
      {latestReport && <SectionLabel label={labels.describeDifferences(passages)} />}
      <VersionCard
        {...labels.getCardLabels(conflictDraft)}
        report={conflictDraft}
        diffs={diffs}
        side="added"
        disabled={isSaving || isArchived}
        onKeep={() => choice.mutate(conflictDraft)}
      />
      {latestReport ? (
        <>
          <VersionCard
            {...labels.getCardLabels(latestReport)}
            report={latestReport}
            diffs={diffs}
            side="removed"
            disabled={isSaving}
            onKeep={() => choice.mutate(latestReport)}
          />
          <Button
            variant="text"
            size="small"
            label={t(showsFullText ? 'conflict.showDifferences' : 'conflict.showFullText')}
            onPress={() => setShowsFullText(!showsFullText)}
          />
        </>
      ) : (
        <Button
          variant="neutral"
          label={t('conflict.setAside')}
          disabled={isSaving}
          onPress={() => choice.mutate(EMPTY_CONTENT)}
        />
      )}
    </ScrollScreen>
  );
}
