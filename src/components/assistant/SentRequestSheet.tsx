import type { PreparedRequest } from '@jurat/domain/assistant/prepareAssistantRequest';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, PillRow, RadioPills, SectionLabel, Sheet } from '../common';
import { useRequestSections } from './useRequestSections';

const DISPLAY_MODES = ['readable', 'exact'] as const;
type DisplayMode = (typeof DISPLAY_MODES)[number];

function ReadableRequest({ prepared }: { prepared: PreparedRequest }) {
  return useRequestSections(prepared).map(({ label, lines }) => (
    <Fragment key={label}>
      <SectionLabel label={label} />
      <Card>
        {lines.map((line, index) => (
          <AppText key={index}>{line}</AppText>
        ))}
      </Card>
    </Fragment>
  ));
}

interface SentRequestSheetProps {
  prepared: PreparedRequest;
  onClose: () => void;
}

export function SentRequestSheet({ prepared, onClose }: SentRequestSheetProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const [displayMode, setDisplayMode] = useState<DisplayMode>('readable');

  return (
    <Sheet
      visible
      icon="shield-lock-outline"
      title={t('request.title')}
      subtitle={t('request.subtitle')}
      footer={<Button variant="neutral" label={t('common:actions.close')} onPress={onClose} />}
      onClose={onClose}
    >
      <PillRow>
        <RadioPills
          options={DISPLAY_MODES}
          value={displayMode}
          getLabel={mode => t(`request.${mode}`)}
          onChange={setDisplayMode}
        />
      </PillRow>
      {displayMode === 'readable' ? (
        <ReadableRequest prepared={prepared} />
      ) : (
        <Card>
          <AppText selectable variant="secondary">
            {JSON.stringify(prepared.request, null, 2)}
          </AppText>
        </Card>
      )}
    </Sheet>
  );
}
