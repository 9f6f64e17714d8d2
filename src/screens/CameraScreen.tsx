import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraFallback } from '../components/camera/CameraFallback';
import { GalleryImportSheet } from '../components/camera/GalleryImportSheet';
import { LiveCamera } from '../components/camera/LiveCamera';
import { UnsavedCapturesGuard } from '../components/camera/UnsavedCapturesGuard';
import { useCamera } from '../components/camera/useCamera';
import { useGalleryImport } from '../components/camera/useGalleryImport';
import { CaseUnavailable } from '../components/caseDetail/CaseUnavailable';
import { DarkAppearance } from '../components/common';
import { useReturnCapturedPhoto } from '../components/fieldRecords/inventory/useReturnCapturedPhoto';
import { useSession } from '../context/SessionContext';
import { useCaseRows } from '../hooks/useCaseRows';
import { usePromptedPermission } from '../hooks/usePromptedPermission';
import { createCaptureQueue } from '../services/capture/captureQueue';
import type { MainScreenProps } from '../types/navigation';

export function CameraScreen({ navigation, route }: MainScreenProps<'Camera'>) {
  const { t } = useTranslation(['camera', 'common']);
  const { caseId } = route.params;
  const session = useSession();
  const rows = useCaseRows(caseId);
  const permission = usePromptedPermission('camera');
  const camera = useCamera();
  const [queue] = useState(() => createCaptureQueue(session));
  useReturnCapturedPhoto(queue, route.params.returnsPhoto);

  const galleryImport = useGalleryImport(caseId, ({ photos, failures }) => {
    queue.addSavedPhotos(photos);
    const isCameraUsable = permission.isGranted && !camera.hasFailed;
    if (!isCameraUsable && failures.length === 0 && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function renderContent() {
    const sharedProps = { queue, galleryImport };
    const caseRow = rows?.cases[0];
    if (rows && !caseRow) {
      return <CaseUnavailable />;
    }
    if (caseRow?.status === 'archived') {
      return <CameraFallback reason="archived" {...sharedProps} />;
    }
    if (permission.isDenied) {
      const action = { label: t('common:actions.openSettings'), onPress: permission.openSettings };
      return <CameraFallback reason="denied" recoveryAction={action} {...sharedProps} />;
    }
    if (camera.hasFailed) {
      const action = { label: t('tryAgain'), onPress: camera.restartCamera };
      return <CameraFallback reason="unavailable" recoveryAction={action} {...sharedProps} />;
    }
    if (!caseRow || !permission.isGranted) {
      return <CameraFallback reason={null} {...sharedProps} />;
    }
    return <LiveCamera caseRow={caseRow} photos={rows.photos} camera={camera} {...sharedProps} />;
  }

  return (
    <DarkAppearance>
      {renderContent()}
      <GalleryImportSheet galleryImport={galleryImport} />
      <UnsavedCapturesGuard queue={queue} />
    </DarkAppearance>
  );
}
