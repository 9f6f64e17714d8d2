import type { Case } from '@jurat/domain/model/case';
import type { Photo } from '@jurat/domain/model/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import { useFirmContext } from '../../context/SessionContext';
import { useLiveLocation } from '../../hooks/useLiveLocation';
import type { Capture, CaptureQueue } from '../../services/capture/captureQueue';
import { getInitialArea } from '../../services/capture/photoAreas';
import { AppText, joinDetails, Screen, StackHeader } from '../common';
import { useAnnouncement } from '../common/useAnnouncement';
import { useToastClearance } from '../common/useToastClearance';
import { AreaSelector } from './AreaSelector';
import { CaptureFailureBanners } from './CaptureFailureBanners';
import { FlashButton } from './FlashButton';
import { LastPhotoCaption } from './LastPhotoCaption';
import { LocationIndicator } from './LocationIndicator';
import { ShutterBar } from './ShutterBar';
import type { Camera } from './useCamera';
import type { GalleryImport } from './useGalleryImport';
import { Viewfinder } from './Viewfinder';

interface LiveCameraProps {
  caseRow: Case;
  photos: Photo[];
  camera: Camera;
  queue: CaptureQueue;
  galleryImport: GalleryImport;
}

/** Mounted once the camera is permitted, so that the location prompt follows the camera's. */
export function LiveCamera({ caseRow, photos, camera, queue, galleryImport }: LiveCameraProps) {
  const { t } = useTranslation(['camera', 'media']);
  const navigation = useNavigation();
  const { actor } = useFirmContext();
  const location = useLiveLocation();
  const queueState = useStore(queue.state);
  const isFinding = caseRow.type === 'finding';
  const [areaLabel, setAreaLabel] = useState(() =>
    isFinding ? getInitialArea(photos, actor.id, Date.now()) : '',
  );
  const [panelHeight, setPanelHeight] = useState(0);
  useToastClearance(panelHeight);

  const photosById = new Map(photos.map(photo => [photo.id, photo]));
  const findPhoto = ({ photo }: Capture) => (photo ? photosById.get(photo.id) : undefined);
  const captures = queueState.captures.filter(capture => !findPhoto(capture)?.deletedAt);
  const lastCapture = captures.at(-1);
  const savedCount = captures.filter(capture => capture.photo !== null).length;
  const savedTitle = savedCount > 0 ? t('savedCount', { count: savedCount }) : undefined;
  const subtitle = joinDetails([caseRow.reference ?? caseRow.title, areaLabel]);
  useAnnouncement(savedTitle);

  function takePhoto() {
    void queue.saveCaptions();
    void queue.addCapture({
      caseId: caseRow.id,
      areaLabel,
      capture: camera.capturePhoto(),
      takenAt: new Date(),
      locationFix: location.getFreshFix(),
    });
  }

  return (
    <Screen
      avoidKeyboard
      header={
        <StackHeader
          backVariant="close"
          title={savedTitle ?? t('media:addPhoto')}
          subtitle={queueState.runningSaveCount > 0 ? t('saving') : subtitle}
          onBack={navigation.goBack}
          right={
            camera.hasFlash && (
              <FlashButton flashMode={camera.flashMode} onPress={camera.cycleFlashMode} />
            )
          }
        />
      }
    >
      <Viewfinder camera={camera}>
        <LocationIndicator key={location.status} location={location} />
      </Viewfinder>
      <View
        style={styles.panel}
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.banners}
          contentContainerStyle={styles.bannerList}
        >
          <CaptureFailureBanners queue={queue} />
        </ScrollView>
        {isFinding && <AreaSelector photos={photos} value={areaLabel} onChange={setAreaLabel} />}
        {lastCapture ? (
          <LastPhotoCaption
            key={lastCapture.id}
            capture={lastCapture}
            photo={findPhoto(lastCapture)}
            queue={queue}
          />
        ) : (
          <View style={styles.hint}>
            <AppText
              variant="secondary"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t('firstPhotoHint')}
            </AppText>
          </View>
        )}
        <ShutterBar
          canTakePhoto={camera.isReady}
          isPicking={galleryImport.isRunning}
          onTakePhoto={takePhoto}
          onPickPhotos={() => galleryImport.startImport(areaLabel)}
          onDone={navigation.goBack}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // With large text the banners scroll, instead of pushing the shutter off the screen.
  banners: { flexGrow: 0 },
  bannerList: { gap: SPACING.sm },
  hint: { minHeight: SIZES.control, justifyContent: 'center' },
});
