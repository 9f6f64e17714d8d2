import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Button, IconButton, Touchable } from '../common';

interface ShutterBarProps {
  canTakePhoto: boolean;
  isPicking: boolean;
  onTakePhoto: () => void;
  onPickPhotos: () => void;
  onDone: () => void;
}

export function ShutterBar({
  canTakePhoto,
  isPicking,
  onTakePhoto,
  onPickPhotos,
  onDone,
}: ShutterBarProps) {
  const { t } = useTranslation(['camera', 'common']);
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {isPicking ? (
          <ActivityIndicator
            aria-label={t('import.title')}
            color={colors.text}
            style={styles.gallery}
          />
        ) : (
          <IconButton
            icon="image-multiple-outline"
            label={t('pickFromGallery')}
            onPress={onPickPhotos}
            style={styles.gallery}
          />
        )}
      </View>
      <Touchable
        aria-label={t('takePhoto')}
        disabled={!canTakePhoto}
        onPress={onTakePhoto}
        style={[styles.shutterRing, { borderColor: colors.onImageOverlay }]}
      >
        <View style={[styles.shutterDisc, { backgroundColor: colors.onImageOverlay }]} />
      </Touchable>
      <View style={styles.side}>
        <Button label={t('common:actions.done')} onPress={onDone} style={styles.done} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  side: { flex: 1, alignItems: 'center' },
  gallery: { width: 52, height: 52 },
  shutterRing: {
    width: 80,
    height: 80,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  shutterDisc: { flex: 1, borderRadius: RADIUS.pill },
  done: { minWidth: 78 },
});
