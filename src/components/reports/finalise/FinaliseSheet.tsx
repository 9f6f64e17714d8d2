import type { Case } from '@jurat/domain/model/case';
import { buildApprovedContent } from '@jurat/domain/reports/approvedContent';
import { getNextVersion } from '@jurat/domain/reports/reportSelectors';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../../context/SessionContext';
import { showToast } from '../../../context/toast';
import { useAction } from '../../../hooks/useAction';
import { selectApprovedMedia } from '../../../services/reports/reportMedia';
import { Banner, Button, ButtonRow, joinDetails, ListGroup, ListRow, Sheet } from '../../common';
import type { EditorView } from '../editor/useEditorView';
import { FinaliseChecks } from './FinaliseChecks';
import { IncludedMediaSheet } from './IncludedMediaSheet';

interface FinaliseSheetProps {
  view: EditorView;
  caseRow: Case;
  onShowPlaceholder: () => void;
  onClose: () => void;
}

export function FinaliseSheet({ view, caseRow, onShowPlaceholder, onClose }: FinaliseSheetProps) {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const { language, timeZone } = useFirmContext().firm;
  const { editor, draft, rows, revisionStatus, placeholders, citationProblems } = view;
  const [version] = useState(() => getNextVersion(rows.reports));
  const [mediaOverrides, setMediaOverrides] = useState<Record<string, boolean>>({});
  const [isMediaOpen, setIsMediaOpen] = useState(false);
  const content = buildApprovedContent({ caseRow, rows, body: draft.body, mediaOverrides });
  const media = selectApprovedMedia(rows, content);
  const isStale = revisionStatus === 'outdated' || revisionStatus === 'conflict';

  const finalisation = useAction(() => editor.finaliseReport(content, { language, timeZone }), {
    onSuccess(report) {
      const caseId = caseRow.id;
      if (report?.status !== 'final') {
        // The section says why the text is still a draft.
        navigation.dispatch(StackActions.popTo('CaseDetail', { caseId, section: 'reports' }));
        return;
      }
      // The review offer already says that the version is locked, and a toast would cover it.
      const offersReview = caseRow.status === 'drafting';
      if (!offersReview) {
        showToast({ type: 'success', message: t('finalise.done', { version }) });
      }
      navigation.dispatch(
        StackActions.popTo('ReportView', { caseId, reportId: report.id, offersReview }),
      );
    },
  });

  const footer = (
    <ButtonRow>
      <Button variant="neutral" label={t('common:actions.keepEditing')} onPress={onClose} />
      <Button
        icon={placeholders.length > 0 ? undefined : 'lock-outline'}
        label={t(placeholders.length > 0 ? 'finalise.despiteWarnings' : 'finalise.action')}
        disabled={isStale || citationProblems.length > 0}
        loading={finalisation.isPending}
        onPress={() => finalisation.mutate()}
      />
    </ButtonRow>
  );
  const mediaCounts = [
    t('common:photoCount', { count: media.photos.length }),
    t('common:documentCount', { count: media.documents.length }),
  ];

  return (
    <>
      <Sheet
        visible
        largeTitle
        title={t('finalise.title', { version })}
        subtitle={t('finalise.subtitle', { nextVersion: version + 1 })}
        footer={footer}
        onClose={onClose}
      >
        {isStale && <Banner colorVariant="red" message={t('finalise.stale')} />}
        <FinaliseChecks view={view} media={media} onShowPlaceholder={onShowPlaceholder} />
        {caseRow.photoCount + caseRow.docCount > 0 && (
          <ListGroup>
            <ListRow
              icon="image-multiple-outline"
              title={t('finalise.media')}
              subtitle={joinDetails(mediaCounts)}
              onPress={() => setIsMediaOpen(true)}
            />
          </ListGroup>
        )}
      </Sheet>
      {isMediaOpen && (
        <IncludedMediaSheet
          rows={rows}
          content={content}
          onChange={(mediaId, isIncluded) =>
            setMediaOverrides(previous => ({ ...previous, [mediaId]: isIncluded }))
          }
          onClose={() => setIsMediaOpen(false)}
        />
      )}
    </>
  );
}
