import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { Backup } from '../../services/backup/backupExporter';
import {
  Banner,
  BottomBar,
  Button,
  EmptyState,
  joinDetails,
  ListGroup,
  ListRow,
  ScrollScreen,
} from '../common';
import { useAnnouncement } from '../common/useAnnouncement';

/** The share sheet waits for a press: opened unprompted, it could appear above the app lock. */
export function BackupResult({ header, backup }: { header: ReactNode; backup: Backup }) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatFileSize } = useFormatters();
  const { sharing } = usePlatform();
  const share = useAction(() =>
    sharing.shareFile({ path: backup.path, mimeType: 'application/zip' }),
  );
  useAnnouncement(t('result.title'));

  const details = [
    formatFileSize(backup.sizeBytes),
    t('common:caseCount', { count: backup.caseCount }),
    t('fileCount', { count: backup.fileCount }),
  ];
  const footer = (
    <BottomBar>
      <Button
        label={t('result.share')}
        icon="share-variant-outline"
        loading={share.isPending}
        onPress={() => share.mutate()}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {backup.missingFileCount > 0 && (
        <Banner
          colorVariant="amber"
          message={t('result.missing', { count: backup.missingFileCount })}
        />
      )}
      <EmptyState
        icon="check-circle-outline"
        colorVariant="green"
        title={t('result.title')}
        message={t('result.message')}
      />
      <ListGroup>
        <ListRow
          icon="folder-zip-outline"
          colorVariant="blue"
          title={backup.fileName}
          subtitle={joinDetails(details)}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
