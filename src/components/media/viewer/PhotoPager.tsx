import type { Photo } from '@jurat/domain/model/media';
import { createContext, useContext, useEffect, useEffectEvent, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { SPACING } from '../../../constants/theme';
import { PhotoPage, type PageSize } from './PhotoPage';

/** The displayed photo and its two neighbours: each one takes about 20 MB once decoded. */
const MOUNTED_PAGE_COUNT = 3;
const UNMEASURED_SIZE: PageSize = { width: 0, height: 0 };

const PagesContext = createContext<{ photos: Photo[]; pageSize: PageSize }>({
  photos: [],
  pageSize: UNMEASURED_SIZE,
});

function GalleryPage({ index }: { index: number }) {
  const { photos, pageSize } = useContext(PagesContext);
  const photo = photos[index];
  return photo && <PhotoPage photo={photo} pageSize={pageSize} />;
}

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between `photos` and zooms. Change its key when their number or order changes. */
export function PhotoPager({ ref, photos, initialIndex, onIndexChange }: PhotoPagerProps) {
  const [pageSize, setPageSize] = useState(UNMEASURED_SIZE);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const reportIndex = useEffectEvent(onIndexChange);
  useEffect(() => reportIndex(pageIndex), [pageIndex]);

  // Created once, with the changing values passed through a context: on a phone, each render of
  // Gallery interrupts a swipe and calls `onIndexChange` again.
  const [gallery] = useState(() => (
    <Gallery
      ref={ref}
      data={photos.map(photo => photo.id)}
      initialIndex={initialIndex}
      keyExtractor={photoId => photoId}
      renderItem={(_photoId, index) => <GalleryPage index={index} />}
      onIndexChange={setPageIndex}
      windowSize={MOUNTED_PAGE_COUNT}
      gap={SPACING.lg}
      tapOnEdgeToItem={false}
    />
  ));

  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
    >
      <PagesContext value={{ photos, pageSize }}>{gallery}</PagesContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginVertical: SPACING.sm, overflow: 'hidden' },
});
