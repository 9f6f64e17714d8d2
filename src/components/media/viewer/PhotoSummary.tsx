import type { Photo } from '@jurat/domain/model/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { AppText, Banner, Chip, Icon, joinDetails, Touchable } from '../../common';
import { PLACEHOLDER_ICONS } from '../PhotoThumbnail';
import { UploadChip } from '../UploadChip';
import type { UploadState } from '../uploadState';
import { usePhotoTexts } from '../usePhotoTexts';

/** The details sheet has the whole text, at any size. */
const TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

function DownloadBanner({ photo }: { photo: Photo }) {
  const { t } = useTranslation(['media', 'common']);
  const { status, retry } = useMediaUri(photo, 'full');
  if (status === 'ready' || status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    const action = { label: t('common:actions.retry'), onPress: retry };
    return <Banner colorVariant="red" message={t('viewer.failed')} action={action} />;
  }
  return <Banner icon={PLACEHOLDER_ICONS[status]} message={t(`viewer.${status}`)} />;
}

interface PhotoSummaryProps {
  photo: Photo;
  uploadState: UploadState;
  isInFinalReport: boolean;
  /** Omitted when the case is read-only. */
  onEdit?: () => void;
}

export function PhotoSummary({ photo, uploadState, isInFinalReport, onEdit }: PhotoSummaryProps) {
  const { t } = useTranslation('media');
  const { formatDateTime } = useFormatters();
  const { formatProvenance } = usePhotoTexts();
  const facts = [
    photo.areaLabel,
    photo.takenAt && formatDateTime(photo.takenAt),
    formatProvenance(photo),
  ];

  const texts = (
    <View style={styles.texts}>
      <AppText
        variant="subheading"
        tone={onEdit && !photo.caption ? 'accent' : 'default'}
        {...TEXT_PROPS}
      >
        {photo.caption || t(onEdit ? 'viewer.addCaption' : 'noCaption')}
      </AppText>
      <AppText variant="secondary" tone="muted" {...TEXT_PROPS}>
        {joinDetails(facts)}
      </AppText>
    </View>
  );

  return (
    <View style={styles.summary}>
      <DownloadBanner photo={photo} />
      {onEdit ? (
        <Touchable
          accessibilityHint={t('viewer.editTitle', { photoNumber: photo.photoNumber })}
          onPress={onEdit}
          style={styles.row}
        >
          {texts}
          <Icon name="pencil-outline" tone="accent" />
        </Touchable>
      ) : (
        <View style={styles.row}>{texts}</View>
      )}
      {(uploadState === 'pending' || uploadState === 'failed') && (
        <UploadChip media={photo} state={uploadState} />
      )}
      {isInFinalReport && <Chip icon="lock-outline" label={t('viewer.inFinalReport')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // Tall enough for a two-line caption, so that the photo does not move from page to page.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 62 },
  texts: { flex: 1, gap: 2 },
});
