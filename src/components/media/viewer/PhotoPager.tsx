import type { Photo } from '@jurat/domain/model/media';
import { useState, type Ref } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  Gallery,
  useImageResolution,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { IconTile } from '../../common';
import { PLACEHOLDER_ICONS } from '../PhotoThumbnail';
import { usePhotoTexts } from '../usePhotoTexts';

/** The displayed photo and its two neighbours: each one takes about 20 MB once decoded. */
const MOUNTED_PAGE_COUNT = 3;

interface PageProps {
  photo: Photo;
  pageSize: { width: number; height: number };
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

function PhotoPage({ photo, pageSize }: PageProps) {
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

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between `photos`, with pinch and double-tap zoom. */
export function PhotoPager({ photos, ...galleryProps }: PhotoPagerProps) {
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });

  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
    >
      <Gallery
        // Gallery keeps an index, which would mean another photo once the list has changed.
        key={photos.map(photo => photo.id).join()}
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={photo => <PhotoPage photo={photo} pageSize={pageSize} />}
        windowSize={MOUNTED_PAGE_COUNT}
        gap={SPACING.lg}
        tapOnEdgeToItem={false}
        {...galleryProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginVertical: SPACING.sm, overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute' },
});
