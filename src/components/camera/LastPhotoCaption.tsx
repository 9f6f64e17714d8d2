import type { Photo } from '@jurat/domain/model/media';
import { MAX_SHORT_TEXT_LENGTH } from '@jurat/domain/validation/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Capture, CaptureQueue } from '../../services/capture/captureQueue';
import { AppText, AppTextInput, IconTile, Touchable } from '../common';
import { INPUT_PADDING, useInputFrameStyle } from '../common/useInputFrameStyle';
import { PhotoThumbnail } from '../media/PhotoThumbnail';

interface LastPhotoProps {
  capture: Capture;
  /** The capture's row, once it is saved. */
  photo: Photo | undefined;
}

function LastPhoto({ capture, photo }: LastPhotoProps) {
  const { t } = useTranslation('camera');
  const { colors } = useTheme();
  const navigation = useNavigation();

  if (photo) {
    const params = { caseId: photo.caseId, photoId: photo.id };
    return (
      <Touchable
        aria-label={t('viewLastPhoto')}
        onPress={() => navigation.navigate('PhotoViewer', params)}
      >
        <PhotoThumbnail photo={photo} size={SIZES.control} />
      </Touchable>
    );
  }
  return (
    <View style={styles.placeholder}>
      {capture.saveError === null ? (
        <ActivityIndicator aria-label={t('saving')} color={colors.textMuted} />
      ) : (
        <IconTile icon="alert-circle-outline" colorVariant="red" />
      )}
    </View>
  );
}

/** Give it `capture.id` as its key, so that a late keystroke cannot reach the next photo. */
export function LastPhotoCaption({
  capture,
  photo,
  queue,
}: LastPhotoProps & { queue: CaptureQueue }) {
  const { t } = useTranslation(['camera', 'validation']);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused });
  const caption = capture.captionDraft ?? photo?.caption ?? '';

  function handleBlur() {
    setIsFocused(false);
    void queue.saveCaptions();
  }

  return (
    <>
      <View style={styles.row}>
        <LastPhoto capture={capture} photo={photo} />
        <View style={[frameStyle, styles.frame]}>
          <AppTextInput
            aria-label={t('captionLabel')}
            placeholder={t('captionPlaceholder')}
            value={caption}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            returnKeyType="done"
            onChangeText={text => queue.setCaptionDraft(capture.id, text)}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={styles.input}
          />
        </View>
      </View>
      {caption.length >= MAX_SHORT_TEXT_LENGTH && (
        <AppText role="alert" variant="secondary" tone="amber">
          {t('validation:shortTextTooLong')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  placeholder: { width: SIZES.control, alignItems: 'center' },
  frame: { flex: 1 },
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0, paddingHorizontal: INPUT_PADDING },
});
