import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CaptureQueue } from '../../services/capture/captureQueue';
import { BottomBar, Button, EmptyState, ScrollScreen, StackHeader } from '../common';
import { CaptureFailureBanners } from './CaptureFailureBanners';
import type { GalleryImport } from './useGalleryImport';

interface CameraFallbackProps {
  /** `null` while the case or the permission is loading. */
  reason: 'denied' | 'unavailable' | 'archived' | null;
  recoveryAction?: { label: string; onPress: () => void };
  galleryImport: GalleryImport;
  queue: CaptureQueue;
}

/** The camera screen when there is no viewfinder to display. */
export function CameraFallback({
  reason,
  recoveryAction,
  galleryImport,
  queue,
}: CameraFallbackProps) {
  const { t } = useTranslation(['camera', 'media', 'common']);
  const navigation = useNavigation();
  const backAction = { label: t('common:actions.back'), onPress: navigation.goBack };
  const footer = recoveryAction && (
    <BottomBar>
      <Button {...recoveryAction} />
      <Button
        variant="neutral"
        label={t('pickFromGallery')}
        loading={galleryImport.isRunning}
        onPress={() => galleryImport.startImport()}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen
      header={
        <StackHeader backVariant="close" title={t('media:addPhoto')} onBack={navigation.goBack} />
      }
      footer={footer}
    >
      <CaptureFailureBanners queue={queue} />
      {reason && (
        <EmptyState
          icon={reason === 'archived' ? 'archive-outline' : 'camera-off-outline'}
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`)}
          action={recoveryAction ? undefined : backAction}
        />
      )}
    </ScrollScreen>
  );
}
