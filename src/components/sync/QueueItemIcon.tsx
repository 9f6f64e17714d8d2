import { Image, StyleSheet } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { RADIUS } from '../../constants/theme';
import type { Upload } from '../../database/uploads';
import { useMediaUri } from '../../hooks/useMediaUri';
import { getUploadMediaFile } from '../../services/media/mediaFile';
import type { QueueItem } from '../../services/syncQueue/queueItems';
import { IconTile } from '../common';

const ICONS_BY_TYPE_PREFIX: [string, IconName][] = [
  ['note.', 'note-text-outline'],
  ['photo.', 'image-outline'],
  ['document.', 'file-outline'],
  ['report.', 'file-document-edit-outline'],
  ['party.', 'account-outline'],
  ['visit.', 'map-marker-outline'],
  ['inventoryItem.', 'package-variant-closed'],
];

function SubjectTile({ item }: { item: QueueItem }) {
  const icon = ICONS_BY_TYPE_PREFIX.find(([prefix]) => item.type.startsWith(prefix))?.[1];
  return (
    <IconTile
      icon={icon ?? 'briefcase-outline'}
      colorVariant={item.state === 'failed' ? 'red' : 'amber'}
    />
  );
}

function UploadThumbnail({ item, upload }: { item: QueueItem; upload: Upload }) {
  const { uri } = useMediaUri(getUploadMediaFile(upload), 'thumbnail');
  if (!uri) {
    return <SubjectTile item={item} />;
  }
  return <Image aria-hidden source={{ uri }} style={styles.thumbnail} />;
}

/** A photo's thumbnail, or an icon for what the item changes. */
export function QueueItemIcon({ item }: { item: QueueItem }) {
  return item.upload?.kind === 'photo' ? (
    <UploadThumbnail item={item} upload={item.upload} />
  ) : (
    <SubjectTile item={item} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.control },
});
