import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';
import type { FieldRecords } from '../fieldRecords';
import { AttemptSheet } from './AttemptSheet';

export function AttemptButton({ records, size }: { records: FieldRecords; size?: 'small' }) {
  const { t } = useTranslation('fieldRecords');
  const [isRecording, setIsRecording] = useState(false);
  const isSmall = size === 'small';
  return (
    <>
      <Button
        size={size}
        icon={isSmall ? undefined : 'plus'}
        label={t(isSmall ? 'attempts.recordShort' : 'attempts.record')}
        aria-label={t('attempts.record')}
        onPress={() => setIsRecording(true)}
      />
      {isRecording && <AttemptSheet records={records} onClose={() => setIsRecording(false)} />}
    </>
  );
}
