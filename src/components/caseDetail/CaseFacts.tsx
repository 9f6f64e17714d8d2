import type { Case } from '@jurat/domain/model/case';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { usePlatform } from '../../context/RuntimeContext';
import { showToast } from '../../context/toast';
import { useAction } from '../../hooks/useAction';
import { AppText, Button, CollapsibleText, Icon } from '../common';

interface FactRowProps {
  icon: IconName;
  label: string;
  text: string;
  children?: ReactNode;
}

function FactRow({ icon, label, text, children }: FactRowProps) {
  if (!text) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name={icon} label={label} size={16} tone="muted" />
      <AppText selectable variant="secondary" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

export function CaseFacts({ caseRow: { clientName, address, description } }: { caseRow: Case }) {
  const { t } = useTranslation('caseDetail');
  const { sharing } = usePlatform();
  const openDirections = useAction(() => sharing.openDirections(address), {
    onSuccess(wasOpened) {
      if (!wasOpened) {
        showToast({ type: 'error', message: t('noMapsApp') });
      }
    },
  });

  if (!clientName && !address && !description) {
    return null;
  }
  return (
    <View style={styles.facts}>
      <FactRow icon="domain" label={t('client')} text={clientName} />
      <FactRow icon="map-marker-outline" label={t('address')} text={address}>
        <Button
          variant="text"
          size="small"
          label={t('directions')}
          style={styles.directions}
          onPress={() => openDirections.mutate()}
        />
      </FactRow>
      {description ? (
        <CollapsibleText text={description} lineCount={2} variant="secondary" tone="muted" />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  // The link's touch target is taller than its line.
  directions: { marginVertical: -SPACING.md },
});
