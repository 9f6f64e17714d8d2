import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupProgressView } from '../components/backup/BackupProgressView';
import { BackupResult } from '../components/backup/BackupResult';
import { BackupSetup } from '../components/backup/BackupSetup';
import { BottomBar, Button, ScrollScreen, StackHeader } from '../components/common';
import { useSession } from '../context/SessionContext';
import { useAction } from '../hooks/useAction';
import type { BackupProgress } from '../services/backup/backupExporter';
import type { BackupScope } from '../services/backup/estimateBackup';
import { UNBOUNDED_DATE_RANGE } from '../types/dateRange';
import type { MainScreenProps } from '../types/navigation';

const INITIAL_PROGRESS: BackupProgress = { stage: 'collecting', fraction: 0 };

export function BackupScreen({ navigation }: MainScreenProps<'Backup'>) {
  const { t } = useTranslation(['backup', 'common']);
  const { exportBackup, cancelExport } = useSession().backupExporter;
  const [dateRange, setDateRange] = useState(UNBOUNDED_DATE_RANGE);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const cancellation = useAction(cancelExport);
  const backupExport = useAction(
    (scope: BackupScope) => {
      setErrorMessage(null);
      setProgress(INITIAL_PROGRESS);
      return exportBackup(scope, setProgress);
    },
    { onError: message => setErrorMessage(message) },
  );

  useEffect(
    () => () => {
      void cancelExport();
    },
    [cancelExport],
  );

  const header = <StackHeader title={t('screenTitle')} onBack={navigation.goBack} />;
  if (backupExport.data) {
    return <BackupResult header={header} backup={backupExport.data} />;
  }
  if (backupExport.isPending) {
    const footer = (
      <BottomBar>
        <Button
          variant="neutral"
          label={t('common:actions.cancel')}
          loading={cancellation.isPending}
          onPress={() => cancellation.mutate()}
        />
      </BottomBar>
    );
    return (
      <ScrollScreen header={header} footer={footer}>
        <BackupProgressView {...progress} />
      </ScrollScreen>
    );
  }
  return (
    <BackupSetup
      header={header}
      dateRange={dateRange}
      errorMessage={errorMessage}
      onChangeDateRange={setDateRange}
      onExport={backupExport.mutate}
    />
  );
}
