import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../api/errors';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { estimateBackup, type BackupScope } from '../../services/backup/estimateBackup';
import type { DateRange } from '../../types/dateRange';
import {
  AppText,
  Banner,
  BottomBar,
  Button,
  DateRangePicker,
  ScrollScreen,
  SectionLabel,
  SkeletonRows,
} from '../common';
import { BackupContents } from './BackupContents';
import { BackupWarnings } from './BackupWarnings';

/** The user can free space in another app, and the OS sends no event for that. */
const FREE_SPACE_POLL_INTERVAL_MS = 3000;

interface BackupSetupProps {
  header: ReactNode;
  dateRange: DateRange;
  /** Why the previous attempt failed. */
  errorMessage: string | null;
  onChangeDateRange: (dateRange: DateRange) => void;
  onExport: (scope: BackupScope) => void;
}

export function BackupSetup({
  header,
  dateRange,
  errorMessage,
  onChangeDateRange,
  onExport,
}: BackupSetupProps) {
  const { t } = useTranslation('backup');
  const { backupExporter } = useSession();
  const isServerReachable = !(useSyncStatus().error instanceof NetworkError);
  const canDownload = useIsOnline() && isServerReachable;
  const scope = { dateRange, canDownload };
  const estimate = useLocalQuery(['backupEstimate', scope], database =>
    estimateBackup(database, scope),
  );
  const { data: availableBytes } = useQuery({
    queryKey: ['backupAvailableBytes'],
    queryFn: backupExporter.getAvailableBytes,
    refetchInterval: FREE_SPACE_POLL_INTERVAL_MS,
  });
  const isEmpty = estimate?.caseCount === 0 && !estimate.hasUnsyncedWork;
  const lacksSpace = (availableBytes ?? Infinity) < (estimate?.requiredFreeBytes ?? 0);

  const footer = (
    <BottomBar>
      <Button
        label={t('title')}
        icon="folder-zip-outline"
        disabled={!estimate || isEmpty || lacksSpace}
        onPress={() => onExport(scope)}
      />
    </BottomBar>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {errorMessage !== null && (
        <Banner colorVariant="red" title={t('failedTitle')} message={errorMessage} />
      )}
      {estimate && (
        <BackupWarnings estimate={estimate} canDownload={canDownload} lacksSpace={lacksSpace} />
      )}
      <SectionLabel label={t('period')} />
      <DateRangePicker value={dateRange} onChange={onChangeDateRange} />
      <SectionLabel label={t('contents')} />
      {!estimate && <SkeletonRows rowCount={3} />}
      {isEmpty && <Banner message={t('warning.empty')} />}
      {estimate && !isEmpty && (
        <BackupContents estimate={estimate} availableBytes={availableBytes} />
      )}
      <AppText variant="secondary" tone="muted">
        {t('privacy')}
      </AppText>
    </ScrollScreen>
  );
}
