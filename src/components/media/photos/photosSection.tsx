import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { groupPhotosForGrid, type PhotoGridGroup } from '../../../services/media/photoOrder';
import { UnsavedPhotosBanner } from '../../camera/UnsavedPhotosBanner';
import type { CaseContents, CaseSection, CaseSectionItem } from '../../caseDetail/caseSectionTypes';
import { Button, EmptyState, SectionLabel } from '../../common';
import { useIsNarrowLayout } from '../../common/useIsNarrowLayout';
import { PHOTO_CHUNK_SIZE, PhotoGridChunk } from './PhotoGridChunk';

function GroupLabel({ group }: { group: PhotoGridGroup }) {
  const { t } = useTranslation('media');
  const { formatDayHeading } = useFormatters();
  if (group.groupedBy === 'day') {
    return <SectionLabel label={formatDayHeading(group.value)} />;
  }
  return <SectionLabel label={group.value || t('noArea')} count={group.photos.length} />;
}

function PhotosEmptyState({ isArchived }: { isArchived: boolean }) {
  const { t } = useTranslation('media');
  const message = t(isArchived ? 'emptyArchived' : 'emptyPhotos.message');
  return (
    <EmptyState compact icon="camera-outline" title={t('emptyPhotos.title')} message={message} />
  );
}

function PhotoActions({ caseRow }: CaseContents) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const params = { caseId: caseRow.id };
  return (
    <>
      <UnsavedPhotosBanner caseId={caseRow.id} />
      <View style={styles.actions}>
        <Button
          icon="camera"
          label={t('addPhoto')}
          onPress={() => navigation.navigate('Camera', params)}
          style={styles.mainAction}
        />
        <Button
          variant="tonal"
          icon={isNarrow ? undefined : 'note-edit-outline'}
          label={t('addNote')}
          onPress={() => navigation.navigate('NoteEditor', params)}
          style={styles.secondaryAction}
        />
      </View>
    </>
  );
}

function buildGroupItems(group: PhotoGridGroup, { queueStates }: CaseContents): CaseSectionItem[] {
  const items = [
    {
      key: `photoGroup/${group.value}`,
      itemType: 'photoGroup',
      element: <GroupLabel group={group} />,
    },
  ];
  for (let offset = 0; offset < group.photos.length; offset += PHOTO_CHUNK_SIZE) {
    const photos = group.photos.slice(offset, offset + PHOTO_CHUNK_SIZE);
    items.push({
      key: `photoChunk/${offset}/${group.value}`,
      itemType: 'photoChunk',
      element: <PhotoGridChunk photos={photos} queueStates={queueStates} />,
    });
  }
  return items;
}

function buildItems(contents: CaseContents): CaseSectionItem[] {
  const groups = groupPhotosForGrid(contents.rows.photos);
  if (groups.length === 0) {
    const element = <PhotosEmptyState isArchived={contents.caseRow.status === 'archived'} />;
    return [{ key: 'noPhotos', itemType: 'noPhotos', element }];
  }
  return groups.flatMap(group => buildGroupItems(group, contents));
}

export const photosSection: CaseSection = { buildItems, Actions: PhotoActions };

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainAction: { flexGrow: 8 },
  secondaryAction: { flexGrow: 1 },
});
