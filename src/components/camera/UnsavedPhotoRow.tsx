import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { usePlatform } from '../../context/RuntimeContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import type { UnsavedPhoto } from '../../services/capture/cameraImporter';
import { AppText, IconButton } from '../common';

interface UnsavedPhotoRowProps {
  photo: UnsavedPhoto;
  onDiscard: () => void;
}

export function UnsavedPhotoRow({ photo, onDiscard }: UnsavedPhotoRowProps) {
  const { t } = useTranslation('camera');
  const { files } = usePlatform();
  const { formatDateTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const dateTime = formatDateTime(photo.metadata.takenAt);
  const { data: uri } = useQuery({
    queryKey: ['captureUri', photo.path],
    queryFn: () => files.getFileUri(photo.path),
  });

  return (
    <View style={styles.row}>
      <Image
        aria-hidden
        source={uri ? { uri } : undefined}
        resizeMethod="resize"
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText variant="label">{dateTime}</AppText>
        <AppText variant="secondary" tone="red">
          {getErrorMessage(photo.saveError)}
        </AppText>
      </View>
      <IconButton
        icon="trash-can-outline"
        label={t('unsaved.discardLabel', { dateTime })}
        onPress={onDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: SIZES.control, height: SIZES.control, borderRadius: RADIUS.control },
  text: { flex: 1 },
});
