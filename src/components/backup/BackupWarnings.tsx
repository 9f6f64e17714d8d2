import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { BackupEstimate } from '../../services/backup/estimateBackup';
import { Banner } from '../common';

interface BackupWarningsProps {
  estimate: BackupEstimate;
  canDownload: boolean;
  lacksSpace: boolean;
}

export function BackupWarnings({ estimate, canDownload, lacksSpace }: BackupWarningsProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'warning' });
  const { formatFileSize } = useFormatters();
  const { remoteFileCount, unavailableFileCount, requiredFreeBytes, isPullComplete } = estimate;
  if (lacksSpace) {
    return (
      <Banner
        colorVariant="red"
        message={t('noSpace', { size: formatFileSize(requiredFreeBytes) })}
      />
    );
  }
  const sentences = [
    !isPullComplete && t('incompletePull'),
    !canDownload && remoteFileCount > 0 && t('offline', { count: remoteFileCount }),
    unavailableFileCount > 0 && t('unavailable', { count: unavailableFileCount }),
  ].filter(Boolean);
  return sentences.length > 0 && <Banner colorVariant="amber" message={sentences.join(' ')} />;
}
