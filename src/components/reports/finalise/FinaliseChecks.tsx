import { getCitedPhotoNumbers } from '@jurat/domain/reports/photoCitations';
import { listConflictDrafts } from '@jurat/domain/reports/reportSelectors';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { listAwaitedPhotoNumbers, type ReportMedia } from '../../../services/reports/reportMedia';
import { Button, Icon, ListGroup, ListRow } from '../../common';
import { useCitationCorrection } from '../editor/useCitationCorrection';
import type { EditorView } from '../editor/useEditorView';
import { useReportLabels } from '../useReportLabels';
import { useRetryCaseUploads } from '../useRetryCaseUploads';

const MAX_LISTED_PLACEHOLDERS = 3;

interface FailedCheckProps {
  title: string;
  subtitle: string;
  isBlocking?: boolean;
  action: ComponentProps<typeof Button>;
}

function PassedCheck({ title }: { title: string }) {
  return <ListRow title={title} leading={<Icon name="check-circle" tone="green" />} />;
}

function FailedCheck({ isBlocking, action, ...rowText }: FailedCheckProps) {
  return (
    <ListRow
      {...rowText}
      leading={
        isBlocking ? <Icon name="close-circle" tone="red" /> : <Icon name="alert" tone="amber" />
      }
      control={<Button variant="text" size="small" {...action} />}
    />
  );
}

interface FinaliseChecksProps {
  view: EditorView;
  media: ReportMedia;
  onShowPlaceholder: () => void;
}

function PlaceholderCheck({ view: { placeholders }, onShowPlaceholder }: FinaliseChecksProps) {
  const { t } = useTranslation('reports');
  if (placeholders.length === 0) {
    return <PassedCheck title={t('finalise.noPlaceholders')} />;
  }
  const labels = placeholders.slice(0, MAX_LISTED_PLACEHOLDERS).map(({ label }) => `[${label}]`);
  return (
    <FailedCheck
      title={t('editor.placeholderCount', { count: placeholders.length })}
      subtitle={labels.join(', ') + (placeholders.length > labels.length ? '…' : '')}
      action={{ label: t('finalise.show'), onPress: onShowPlaceholder }}
    />
  );
}

function CitationCheck({ view: { editor, draft, citationProblems } }: FinaliseChecksProps) {
  const { t } = useTranslation('reports');
  const { describeCitationProblems } = useReportLabels();
  const { correctCitations } = useCitationCorrection(editor);
  if (citationProblems.length === 0) {
    const count = getCitedPhotoNumbers(draft.body).size;
    return (
      <PassedCheck
        title={count > 0 ? t('finalise.citationsValid', { count }) : t('finalise.noCitations')}
      />
    );
  }
  return (
    <FailedCheck
      isBlocking
      title={t('finalise.citationProblems', { count: citationProblems.length })}
      subtitle={describeCitationProblems(citationProblems)}
      action={{ label: t('editor.correctCitations'), onPress: correctCitations }}
    />
  );
}

function UploadCheck({ view, media }: FinaliseChecksProps) {
  const { t } = useTranslation(['reports', 'common']);
  const { describeAwaitedPhotos } = useReportLabels();
  const retry = useRetryCaseUploads(view.draft.caseId);
  const photoNumbers = listAwaitedPhotoNumbers(media);
  if (photoNumbers.length === 0) {
    return <PassedCheck title={t('finalise.uploadsDone')} />;
  }
  return (
    <FailedCheck
      title={t('finalise.uploadsPending', { count: photoNumbers.length })}
      subtitle={describeAwaitedPhotos(photoNumbers)}
      action={{
        label: t('common:actions.retry'),
        loading: retry.isPending,
        onPress: () => retry.mutate(),
      }}
    />
  );
}

export function FinaliseChecks(props: FinaliseChecksProps) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const [conflictDraft] = listConflictDrafts(props.view.rows.reports);
  return (
    <ListGroup>
      <PlaceholderCheck {...props} />
      <CitationCheck {...props} />
      {props.media.photos.length > 0 && <UploadCheck {...props} />}
      {conflictDraft && (
        <FailedCheck
          title={t('finalise.conflict')}
          subtitle={t('finalise.conflictDescription')}
          action={{
            label: t('alerts.compare'),
            onPress: () =>
              navigation.navigate('ReportConflict', {
                caseId: conflictDraft.caseId,
                reportId: conflictDraft.id,
              }),
          }}
        />
      )}
    </ListGroup>
  );
}
