import type { Photo } from '@jurat/domain/model/media';
import { excludeDeleted, findById } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByPhotoNumber } from '../../../services/media/photoOrder';
import {
  Button,
  ButtonRow,
  Field,
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
  SheetList,
} from '../../common';
import { useMediaRowProps } from '../../media/useMediaRowProps';

interface ItemPhotoFieldProps {
  caseId: string;
  photos: Photo[];
  value: string | null;
  onChange: (photoId: string | null) => void;
}

export function ItemPhotoField({ caseId, photos, value, onChange }: ItemPhotoFieldProps) {
  const { t } = useTranslation('fieldRecords');
  const navigation = useNavigation();
  const getRowProps = useMediaRowProps();
  const [isChoosing, setIsChoosing] = useState(false);
  const newestPhotosFirst = sortByPhotoNumber(excludeDeleted(photos)).reverse();
  const attachedPhoto = findById(newestPhotosFirst, value);

  function choosePhoto(photo: Photo) {
    setIsChoosing(false);
    onChange(photo.id);
  }

  return (
    <Field label={t('inventory.photo')}>
      {attachedPhoto ? (
        <ListGroup>
          <ListRow
            {...getRowProps(attachedPhoto)}
            onPress={() =>
              navigation.navigate('PhotoViewer', { caseId, photoId: attachedPhoto.id })
            }
            control={
              <IconButton
                variant="plain"
                tone="muted"
                icon="close"
                label={t('inventory.detachPhoto')}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListGroup>
      ) : (
        <ButtonRow>
          <Button
            variant="tonal"
            icon="camera-outline"
            label={t('inventory.takePhoto')}
            onPress={() => navigation.navigate('Camera', { caseId, returnsPhoto: true })}
          />
          {newestPhotosFirst.length > 0 && (
            <Button
              variant="tonal"
              icon="image-multiple-outline"
              label={t('inventory.choosePhoto')}
              onPress={() => setIsChoosing(true)}
            />
          )}
        </ButtonRow>
      )}
      <Sheet
        visible={isChoosing}
        scrollable={false}
        title={t('inventory.choosePhotoTitle')}
        onClose={() => setIsChoosing(false)}
      >
        <SheetList
          data={newestPhotosFirst}
          renderItem={({ item: photo }) => (
            <ListRow
              {...getRowProps(photo)}
              showChevron={false}
              onPress={() => choosePhoto(photo)}
            />
          )}
        />
      </Sheet>
    </Field>
  );
}
