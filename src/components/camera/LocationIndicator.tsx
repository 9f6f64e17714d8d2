import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { MAX_HEADER_FONT_SCALE, RADIUS, SIZES, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { LiveLocation, LocationStatus } from '../../hooks/useLiveLocation';
import { AppText, ConfirmDialog, Icon, Touchable } from '../common';
import { usePhotoTexts } from '../media/usePhotoTexts';

const STATUS_ICONS: Record<LocationStatus, { name: IconName; tone: Tone }> = {
  searching: { name: 'crosshairs', tone: 'onImageOverlay' },
  located: { name: 'crosshairs-gps', tone: 'green' },
  unavailable: { name: 'map-marker-off-outline', tone: 'amber' },
  denied: { name: 'map-marker-off-outline', tone: 'amber' },
};

function LocationPill({ status, label }: { status: LocationStatus; label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <View style={[styles.pill, { backgroundColor: colors.imageOverlay }]}>
        <Icon size={15} {...STATUS_ICONS[status]} />
        <AppText
          variant="chip"
          tone="onImageOverlay"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {status === 'unavailable' && <Icon name="chevron-right" size={15} tone="onImageOverlay" />}
      </View>
    </View>
  );
}

export function LocationIndicator({ location }: { location: LiveLocation }) {
  const { t } = useTranslation(['camera', 'media', 'common']);
  const { formatPattern } = useFormatters();
  const { formatAccuracy } = usePhotoTexts();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { status, fix } = location;

  if (fix) {
    const accuracy = formatAccuracy(fix.accuracyM);
    const time = formatPattern(fix.timestamp, 'HH:mm:ss');
    return <LocationPill status={status} label={t('location.located', { accuracy, time })} />;
  }
  if (status === 'searching') {
    return <LocationPill status={status} label={t('location.searching')} />;
  }

  function openSettings() {
    setIsHelpVisible(false);
    location.openSettings();
  }

  const isDenied = status === 'denied';
  const help = t(isDenied ? 'location.help.denied' : 'location.help.unavailable');
  return (
    <>
      <Touchable onPress={() => setIsHelpVisible(true)}>
        <LocationPill
          status={status}
          label={t(isDenied ? 'location.turnOn' : 'media:noLocation')}
        />
      </Touchable>
      <ConfirmDialog
        visible={isHelpVisible}
        icon="map-marker-off-outline"
        title={t('media:noLocation')}
        message={`${help} ${t('location.consequence')}`}
        confirmLabel={t('common:actions.openSettings')}
        cancelLabel={t('common:actions.continue')}
        onConfirm={openSettings}
        onCancel={() => setIsHelpVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
