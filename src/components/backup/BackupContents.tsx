import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { BackupEstimate } from '../../services/backup/estimateBackup';
import { ListGroup, ListRow } from '../common';

interface BackupContentsProps {
  estimate: BackupEstimate;
  availableBytes: number | undefined;
}

export function BackupContents({ estimate, availableBytes }: BackupContentsProps) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatFileSize } = useFormatters();
  const { caseCount, fileCount, downloadBytes, sizeBytes, hasUnsyncedWork } = estimate;
  return (
    <ListGroup>
      <ListRow
        icon="briefcase-outline"
        title={t('common:caseCount', { count: caseCount })}
        subtitle={t('casesHint')}
      />
      <ListRow
        icon="image-multiple-outline"
        colorVariant="teal"
        title={t('fileCount', { count: fileCount })}
        subtitle={
          downloadBytes > 0
            ? t('downloadSize', { size: formatFileSize(downloadBytes) })
            : t('noDownload')
        }
      />
      {hasUnsyncedWork && (
        <ListRow
          icon="cloud-upload-outline"
          colorVariant="amber"
          title={t('unsyncedWork')}
          subtitle={t('unsyncedWorkHint')}
        />
      )}
      <ListRow
        icon="folder-zip-outline"
        colorVariant="blue"
        title={t('estimatedSize', { size: formatFileSize(sizeBytes) })}
        subtitle={
          availableBytes === undefined
            ? undefined
            : t('freeSpace', { size: formatFileSize(availableBytes) })
        }
      />
    </ListGroup>
  );
}
