import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MEASURES, type Measure } from '../../types/activity';
import { AppText, Icon, IconTile, OptionSheet, Touchable } from '../common';
import { MEASURE_APPEARANCE } from './measureAppearance';

interface MeasureButtonProps {
  value: Measure;
  onChange: (measure: Measure) => void;
}

/** Names the measure that the charts show, and opens a sheet to change it. */
export function MeasureButton({ value, onChange }: MeasureButtonProps) {
  const { t } = useTranslation('activity');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = MEASURES.map(measure => ({
    value: measure,
    title: t(`measure.${measure}`),
    description: t(`measureHint.${measure}`),
    leading: <IconTile {...MEASURE_APPEARANCE[measure]} />,
  }));

  return (
    <>
      <Touchable
        aria-label={t('currentMeasure', { measure: t(`measure.${value}`) })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <AppText variant="label" tone="accent" align="right" style={styles.label}>
          {t(`measure.${value}`)}
        </AppText>
        <Icon name="chevron-down" size={18} tone="accent" />
      </Touchable>
      <OptionSheet
        visible={isSheetVisible}
        title={t('chooseMeasure')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
