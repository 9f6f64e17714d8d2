import { zodResolver } from '@hookform/resolvers/zod';
import type { Photo } from '@jurat/domain/model/media';
import { photoFieldsSchema } from '@jurat/domain/mutations/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deduplicateAreas } from '../../services/capture/photoAreas';
import { FilterPill, FormSheet, FormTextField, PillRow } from '../common';
import { AreaPills } from '../media/AreaPills';
import { useAreaSuggestions } from '../media/useAreaSuggestions';

const areaSchema = photoFieldsSchema.pick({ areaLabel: true });

interface NewAreaSheetProps {
  onSubmit: (areaLabel: string) => void;
  onCancel: () => void;
}

function NewAreaSheet({ onSubmit, onCancel }: NewAreaSheetProps) {
  const { t } = useTranslation('media');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(areaSchema),
    defaultValues: { areaLabel: '' },
  });
  const submitForm = handleSubmit(({ areaLabel }) => onSubmit(areaLabel));

  return (
    <FormSheet
      title={t('area.new')}
      subtitle={t('area.hint')}
      submitLabel={t('area.use')}
      hasChanges={formState.isDirty}
      onSubmit={submitForm}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="areaLabel"
        label={t('area.label')}
        placeholder={t('area.placeholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}

interface AreaSelectorProps {
  photos: Photo[];
  value: string;
  onChange: (areaLabel: string) => void;
}

export function AreaSelector({ photos, value, onChange }: AreaSelectorProps) {
  const { t } = useTranslation('media');
  const suggestedAreas = useAreaSuggestions(photos);
  // Ordered once, so that the pills do not move under the thumb after each photo.
  const [areas, setAreas] = useState(() => deduplicateAreas([value, ...suggestedAreas]));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function addArea(areaLabel: string) {
    setIsSheetVisible(false);
    setAreas(deduplicateAreas([areaLabel, ...areas]));
    onChange(areaLabel);
  }

  return (
    <>
      <PillRow>
        <FilterPill icon="plus" label={t('area.label')} onPress={() => setIsSheetVisible(true)} />
        <AreaPills areas={areas} value={value} onChange={onChange} />
      </PillRow>
      {isSheetVisible && (
        <NewAreaSheet onSubmit={addArea} onCancel={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
