import { zodResolver } from '@hookform/resolvers/zod';
import type { Photo } from '@jurat/domain/model/media';
import type { RowSet } from '@jurat/domain/model/rowSet';
import { photoFieldsSchema } from '@jurat/domain/mutations/schemas';
import { MAX_SHORT_TEXT_LENGTH } from '@jurat/domain/validation/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { getChangedValues } from '../../../services/changedValues';
import { FormSheet, FormTextField, PillRow } from '../../common';
import { AreaPills } from '../AreaPills';
import { useAreaSuggestions } from '../useAreaSuggestions';

interface PhotoEditSheetProps {
  photo: Photo;
  rows: RowSet;
  onClose: () => void;
}

export function PhotoEditSheet({ photo, rows, onClose }: PhotoEditSheetProps) {
  const { t } = useTranslation(['media', 'common']);
  const { writer } = useSession();
  const areas = useAreaSuggestions(rows.photos);
  const hasAreas =
    rows.cases[0]?.type === 'finding' || rows.photos.some(row => row.areaLabel !== '');
  const [initialValues] = useState({ caption: photo.caption, areaLabel: photo.areaLabel });
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(photoFieldsSchema),
    defaultValues: initialValues,
  });
  const updatePhoto = useAction(
    (values: typeof initialValues) =>
      writer.commitMutation('photo.update', {
        id: photo.id,
        caseId: photo.caseId,
        ...getChangedValues(initialValues, values),
      }),
    { onSuccess: onClose },
  );

  return (
    <FormSheet
      title={t('viewer.editTitle', { photoNumber: photo.photoNumber })}
      submitLabel={t('common:actions.save')}
      hasChanges={formState.isDirty}
      isSubmitting={updatePhoto.isPending}
      onSubmit={handleSubmit(values => updatePhoto.mutate(values))}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="caption"
        label={t('viewer.caption')}
        multiline
        autoFocus={photo.caption === ''}
        characterLimit={MAX_SHORT_TEXT_LENGTH}
      />
      {hasAreas && (
        <>
          <FormTextField
            control={control}
            name="areaLabel"
            label={t('area.label')}
            returnKeyType="done"
          />
          <PillRow>
            <AreaPills
              areas={areas}
              value={watch('areaLabel')}
              onChange={areaLabel => setValue('areaLabel', areaLabel, { shouldDirty: true })}
            />
          </PillRow>
        </>
      )}
    </FormSheet>
  );
}
