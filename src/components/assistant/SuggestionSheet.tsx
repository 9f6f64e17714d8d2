import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ReviewedSuggestion } from '../../services/assistant/requestSuggestion';
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  Card,
  Icon,
  PillRow,
  RadioPills,
  Sheet,
} from '../common';
import { DiffText } from '../reports/DiffText';
import { FactWarning } from './FactWarning';
import { SentRequestSheet } from './SentRequestSheet';

const DISPLAY_MODES = ['changes', 'newText'] as const;
type DisplayMode = (typeof DISPLAY_MODES)[number];

interface SuggestionSheetProps {
  suggestion: ReviewedSuggestion;
  onAccept: (suggestion: ReviewedSuggestion) => void;
  onDiscard: () => void;
}

export function SuggestionSheet({ suggestion, onAccept, onDiscard }: SuggestionSheetProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { segments, unsupportedFacts, droppedFacts, bodyAtRequest } = suggestion;
  const [displayMode, setDisplayMode] = useState<DisplayMode>(
    bodyAtRequest.trim() ? 'changes' : 'newText',
  );
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const hasChanges = segments.some(({ kind }) => kind !== 'unchanged');
  const newTextSegments = useMemo(
    () =>
      segments
        .filter(({ kind }) => kind !== 'removed')
        .map(segment => ({ ...segment, kind: 'unchanged' as const })),
    [segments],
  );

  const footer = hasChanges ? (
    <ButtonRow>
      <Button variant="neutral" label={t('common:actions.discard')} onPress={onDiscard} />
      <Button icon="check" label={t('suggestion.accept')} onPress={() => onAccept(suggestion)} />
    </ButtonRow>
  ) : (
    <Button variant="neutral" label={t('common:actions.close')} onPress={onDiscard} />
  );

  // The warnings come before the text, because a whole draft would push them out of view.
  return (
    <>
      <Sheet
        visible
        icon="creation"
        title={t('suggestion.title')}
        subtitle={t('suggestion.subtitle')}
        footer={footer}
        onClose={onDiscard}
      >
        <FactWarning kind="unsupported" facts={unsupportedFacts} />
        <FactWarning kind="dropped" facts={droppedFacts} />
        {hasChanges ? (
          <PillRow>
            <RadioPills
              options={DISPLAY_MODES}
              value={displayMode}
              getLabel={mode => t(`suggestion.${mode}`)}
              onChange={setDisplayMode}
            />
          </PillRow>
        ) : (
          <Banner colorVariant="green" message={t('suggestion.unchanged')} />
        )}
        <Card>
          <DiffText segments={displayMode === 'changes' ? segments : newTextSegments} />
        </Card>
        <View style={styles.privacyRow}>
          <Icon name="shield-lock-outline" size={16} tone="muted" />
          <AppText variant="secondary" tone="muted" style={styles.privacyText}>
            {t('suggestion.withheld')}
          </AppText>
          <Button
            variant="text"
            size="small"
            label={t('suggestion.seeRequest')}
            onPress={() => setIsRequestOpen(true)}
          />
        </View>
      </Sheet>
      {isRequestOpen && (
        <SentRequestSheet prepared={suggestion} onClose={() => setIsRequestOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  privacyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  privacyText: { flexGrow: 1, flexBasis: 120 },
});
