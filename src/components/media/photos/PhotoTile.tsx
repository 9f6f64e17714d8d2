import type { Photo } from '@jurat/domain/model/media';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { AppText, Icon, Touchable } from '../../common';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { UPLOAD_STATE_APPEARANCE, type UploadState } from '../uploadState';
import { useRetryUpload } from '../useMediaActions';
import { usePhotoTexts } from '../usePhotoTexts';

const NO_COORDINATES_ICONS = {
  camera: 'map-marker-off-outline',
  gallery: 'image-multiple-outline',
} as const;

export function PhotoTile({ photo, uploadState }: { photo: Photo; uploadState: UploadState }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { formatPhotoName, formatProvenance } = usePhotoTexts();
  const { status } = useMediaUri(photo, 'thumbnail');
  const retryUpload = useRetryUpload(photo);

  const name = formatPhotoName(photo);
  const hasFailed = uploadState === 'failed';
  const isQueued = hasFailed || uploadState === 'pending';
  const hasCoordinates = photo.lat !== null;
  const provenance =
    hasCoordinates && photo.takenAt
      ? `${formatTime(photo.takenAt)} · ${formatProvenance(photo)}`
      : formatProvenance(photo);
  const placeholderText =
    status === 'ready' || status === 'loading' ? undefined : t(`placeholder.${status}`);
  const labelParts = [
    name,
    photo.caption,
    provenance,
    isQueued && t(`uploadState.${uploadState}`),
    placeholderText,
  ];

  const provenanceLine = (
    <View style={styles.provenance}>
      {!hasCoordinates && (
        <Icon name={NO_COORDINATES_ICONS[photo.captureSource]} size={15} tone="muted" />
      )}
      <AppText variant="secondary" tone="muted" numberOfLines={1} style={styles.provenanceText}>
        {provenance}
      </AppText>
    </View>
  );

  return (
    <View>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('PhotoViewer', { caseId: photo.caseId, photoId: photo.id })
        }
      >
        <PhotoThumbnail
          photo={photo}
          showNumber
          placeholderText={placeholderText}
          badgeIcon={isQueued ? UPLOAD_STATE_APPEARANCE[uploadState].icon : undefined}
          style={styles.thumbnail}
        />
        {!hasFailed && (
          <View style={styles.texts}>
            <AppText variant="label" tone={photo.caption ? 'default' : 'muted'} numberOfLines={1}>
              {photo.caption || t('noCaption')}
            </AppText>
            {provenanceLine}
          </View>
        )}
      </Touchable>
      {hasFailed && (
        <Touchable
          aria-label={`${t('failedRetry')}, ${name}`}
          onPress={retryUpload}
          style={styles.texts}
        >
          <AppText variant="label" tone="red">
            {t('failedRetry')}
          </AppText>
          {provenanceLine}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: 5 / 4 },
  texts: { paddingTop: SPACING.xs },
  provenance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  provenanceText: { flexShrink: 1 },
});
