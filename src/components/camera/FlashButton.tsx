import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/appearance';
import type { FlashMode } from '../../platform/capture';
import { IconButton } from '../common';

const FLASH_ICONS: Record<FlashMode, IconName> = {
  auto: 'flash-auto',
  on: 'flash',
  off: 'flash-off',
};

export function FlashButton({ flashMode, onPress }: { flashMode: FlashMode; onPress: () => void }) {
  const { t } = useTranslation('camera');
  return (
    <IconButton
      icon={FLASH_ICONS[flashMode]}
      tone={flashMode === 'on' ? 'amber' : 'default'}
      label={t(`flash.${flashMode}`)}
      onPress={onPress}
    />
  );
}
