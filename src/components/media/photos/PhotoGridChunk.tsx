import type { Photo } from '@jurat/domain/model/media';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import type { QueueState } from '../../../database/queuedItems';
import { useIsNarrowLayout } from '../../common/useIsNarrowLayout';
import { getUploadState } from '../uploadState';
import { PhotoTile } from './PhotoTile';

/** Fills whole rows with either two or three columns. */
export const PHOTO_CHUNK_SIZE = 6;

interface PhotoGridChunkProps {
  photos: Photo[];
  queueStates: Record<string, QueueState>;
}

/** One item of the virtualised photo grid. */
export function PhotoGridChunk({ photos, queueStates }: PhotoGridChunkProps) {
  const widthStyle = useIsNarrowLayout() ? styles.half : styles.third;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        // Keyed by index, so that the list can recycle the tiles' views.
        <View key={index} style={[styles.cell, widthStyle]}>
          <PhotoTile photo={photo} uploadState={getUploadState(photo, queueStates)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  cell: { paddingHorizontal: SPACING.xs },
  half: { width: '50%' },
  third: { width: '33.33%' },
});
