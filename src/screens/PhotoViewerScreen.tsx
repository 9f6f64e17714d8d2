import { excludeDeleted, findById } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { CaseUnavailable } from '../components/caseDetail/CaseUnavailable';
import { DarkAppearance, EmptyState, ScrollScreen, StackHeader } from '../components/common';
import { PhotoViewer } from '../components/media/viewer/PhotoViewer';
import { useCaseRows, useQueueStates } from '../hooks/useCaseRows';
import type { MainScreenProps } from '../types/navigation';

function PhotoViewerContent({ navigation, route }: MainScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['media', 'common']);
  const rows = useCaseRows(route.params.caseId);
  const queueStates = useQueueStates(route.params.caseId);
  const header = (
    <StackHeader backVariant="close" title={t('viewer.title')} onBack={navigation.goBack} />
  );

  if (!rows || !queueStates) {
    return <ScrollScreen header={header}>{null}</ScrollScreen>;
  }
  const [caseRow] = rows.cases;
  if (!caseRow) {
    return <CaseUnavailable />;
  }
  const photo = findById(excludeDeleted(rows.photos), route.params.photoId);
  if (!photo) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="image-off-outline"
          colorVariant="grey"
          title={t('viewer.deletedTitle')}
          message={t('viewer.deletedMessage')}
          action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  return (
    <PhotoViewer
      caseRow={caseRow}
      rows={rows}
      queueStates={queueStates}
      photo={photo}
      onSelectPhoto={photoId => navigation.setParams({ photoId })}
      onClose={navigation.goBack}
    />
  );
}

export function PhotoViewerScreen(props: MainScreenProps<'PhotoViewer'>) {
  return (
    <DarkAppearance>
      <PhotoViewerContent {...props} />
    </DarkAppearance>
  );
}
