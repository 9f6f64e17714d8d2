import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Touchable } from '../common';
import type { Camera } from './useCamera';

const ZOOM_STEPS = [1, 2, 4];

export function ZoomSteps({ camera }: { camera: Camera }) {
  const { t } = useTranslation('camera');
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const { zoom, minZoom, maxZoom } = camera;
  const steps = (minZoom < 1 ? [minZoom, ...ZOOM_STEPS] : ZOOM_STEPS).filter(
    step => step <= maxZoom,
  );
  // After a pinch, the nearest step below displays the exact factor.
  const selectedStep = steps.filter(step => step <= zoom).at(-1);

  if (steps.length < 2) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={t('zoom')} style={styles.row}>
      {steps.map(step => {
        const isSelected = step === selectedStep;
        const backgroundColor = isSelected ? colors.onImageOverlay : colors.imageOverlay;
        return (
          <Touchable
            key={step}
            role="radio"
            aria-checked={isSelected}
            onPress={() => camera.setZoom(step)}
            style={[styles.step, { backgroundColor, borderColor: colors.imageOverlay }]}
          >
            <AppText
              variant="label"
              tone={isSelected ? 'onAccent' : 'onImageOverlay'}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {`${formatCount(isSelected ? zoom : step)}×`}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
