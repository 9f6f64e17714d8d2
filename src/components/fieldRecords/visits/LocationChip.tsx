import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LiveLocation } from '../../../hooks/useLiveLocation';
import { Chip, joinDetails } from '../../common';
import { usePhotoTexts } from '../../media/usePhotoTexts';

export function LocationChip({
  location: { status, fix, openSettings },
}: {
  location: LiveLocation;
}) {
  const { t } = useTranslation(['camera', 'media']);
  const { formatTime } = useFormatters();
  const { formatAccuracy } = usePhotoTexts();

  if (fix) {
    const label = joinDetails([formatTime(fix.timestamp), formatAccuracy(fix.accuracyM)]);
    return <Chip colorVariant="green" icon="crosshairs-gps" label={label} />;
  }
  if (status === 'searching') {
    return <Chip icon="crosshairs" label={t('location.searching')} />;
  }
  const isDenied = status === 'denied';
  return (
    <Chip
      colorVariant="amber"
      icon="map-marker-off-outline"
      label={t(isDenied ? 'location.turnOn' : 'media:noLocation')}
      onPress={isDenied ? openSettings : undefined}
    />
  );
}
