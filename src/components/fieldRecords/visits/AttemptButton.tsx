import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';
import type { FieldRecords } from '../fieldRecords';
import { AttemptSheet } from './AttemptSheet';

export interface RecordButtonProps {
  records: FieldRecords;
  size?: 'small';
  variant?: 'primary' | 'tonal';
}

export function AttemptButton({ records, size, variant }: RecordButtonProps) {
  const { t } = useTranslation('fieldRecords');
  const [isRecording, setIsRecording] = useState(false);
  const isSmall = size === 'small';
  return (
    <>
      <Button
        size={size}
        variant={variant}
        icon={isSmall ? undefined : 'plus'}
        label={t(isSmall ? 'attempts.recordShort' : 'attempts.record')}
        aria-label={t('attempts.record')}
        onPress={() => setIsRecording(true)}
      />
      {isRecording && <AttemptSheet records={records} onClose={() => setIsRecording(false)} />}
    </>
  );
}
