import type { Photo } from '@jurat/domain/model/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName } from '../../../hooks/useMemberName';
import { AppText, Banner, Button, CARD_PADDING, ListGroup, Sheet } from '../../common';
import type { UploadState } from '../uploadState';
import { usePhotoTexts } from '../usePhotoTexts';

const TIMESTAMP_PATTERN = 'd MMMM yyyy, HH:mm:ss';

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.row}>
      <AppText variant="secondary" tone="muted">
        {label}
      </AppText>
      <AppText selectable variant="pill" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

interface PhotoDetailsSheetProps {
  photo: Photo;
  uploadState: UploadState;
  onClose: () => void;
}

export function PhotoDetailsSheet({ photo, uploadState, onClose }: PhotoDetailsSheetProps) {
  const { t } = useTranslation(['media', 'common']);
  const { formatCoordinates, formatFileSize, formatPattern } = useFormatters();
  const { formatPhotoName, formatProvenance } = usePhotoTexts();
  const getMemberName = useMemberName();
  const { lat, lng } = photo;
  const isImported = photo.captureSource === 'gallery';
  const coordinates =
    lat === null || lng === null
      ? t('noLocation')
      : `${formatCoordinates(lat, lng)} (${formatProvenance(photo)})`;

  return (
    <Sheet
      visible
      largeTitle
      title={formatPhotoName(photo)}
      onClose={onClose}
      footer={<Button variant="neutral" label={t('common:actions.done')} onPress={onClose} />}
    >
      {photo.caption !== '' && <AppText selectable>{photo.caption}</AppText>}
      {isImported && <Banner message={t('details.importedNotice')} />}
      <ListGroup>
        <DetailRow
          label={t(isImported ? 'imported' : 'details.taken')}
          value={formatPattern(photo.takenAt ?? photo.createdAt, TIMESTAMP_PATTERN)}
        />
        <DetailRow label={t('details.author')} value={getMemberName(photo.authorId)} />
        {photo.areaLabel !== '' && <DetailRow label={t('area.label')} value={photo.areaLabel} />}
        <DetailRow label={t('details.coordinates')} value={coordinates} />
        <DetailRow label={t('details.upload')} value={t(`uploadState.${uploadState}`)} />
        <DetailRow label={t('details.size')} value={formatFileSize(photo.sizeBytes)} />
        <DetailRow label={t('details.sha256')} value={photo.sha256} />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: '100%' },
});
