import type { Photo } from '@jurat/domain/model/media';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';
import { useTheme } from '../../../context/ThemeContext';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { IconTile } from '../../common';
import { PLACEHOLDER_ICONS } from '../PhotoThumbnail';
import { usePhotoTexts } from '../usePhotoTexts';

export interface PageSize {
  width: number;
  height: number;
}

interface PageProps {
  photo: Photo;
  pageSize: PageSize;
}

/** Sized to the picture itself, which is what limits panning when it is zoomed. */
function FittedImage({ photo, pageSize, uri }: PageProps & { uri: string }) {
  const { formatPhotoName } = usePhotoTexts();
  const { resolution } = useImageResolution({ uri });
  return (
    <Image
      source={{ uri }}
      aria-label={formatPhotoName(photo)}
      resizeMode="contain"
      // Android would otherwise decode a local file at the view's size, and zooming would blur it.
      resizeMethod="none"
      style={resolution ? fitContainer(resolution.width / resolution.height, pageSize) : pageSize}
    />
  );
}

export function PhotoPage({ photo, pageSize }: PageProps) {
  const { colors } = useTheme();
  const fullImage = useMediaUri(photo, 'full');
  const thumbnail = useMediaUri(photo, 'thumbnail');
  const uri = fullImage.uri ?? thumbnail.uri;
  const isLoading = fullImage.status === 'loading';
  return (
    <View style={styles.page}>
      {uri && <FittedImage photo={photo} pageSize={pageSize} uri={uri} />}
      {!uri && !isLoading && (
        <IconTile size="large" colorVariant="grey" icon={PLACEHOLDER_ICONS[fullImage.status]} />
      )}
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.onImageOverlay}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute' },
});
