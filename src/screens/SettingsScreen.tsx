import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, ScrollScreen, SectionLabel, TabHeader } from '../components/common';
import { RemindersRow } from '../components/reminders/RemindersRow';
import { DisplayPreferences } from '../components/settings/DisplayPreferences';
import { ProfileCard } from '../components/settings/ProfileCard';
import { SignOutButton } from '../components/settings/SignOutButton';
import { VersionFooter } from '../components/settings/VersionFooter';
import { SyncStatusCard } from '../components/sync/SyncStatusCard';
import { TeamRow } from '../components/team/TeamRow';
import { useFirmContext } from '../context/SessionContext';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'auditTrail', 'backup', 'recovery', 'account', 'team']);
  const navigation = useNavigation();
  const isAdmin = useFirmContext().actor.role === 'admin';
  return (
    <ScrollScreen header={<TabHeader title={t('title')} />}>
      <ProfileCard onPress={() => navigation.navigate('Account')} />
      <SyncStatusCard />
      <ListGroup>
        {isAdmin && <TeamRow />}
        {isAdmin && (
          <ListRow
            icon="domain"
            colorVariant="violet"
            title={t('team:firm.title')}
            onPress={() => navigation.navigate('FirmDetails')}
          />
        )}
        <RemindersRow />
        <ListRow
          icon="shield-lock-outline"
          colorVariant="teal"
          title={t('account:security')}
          onPress={() => navigation.navigate('Security')}
        />
      </ListGroup>
      <SectionLabel label={t('yourData')} />
      <ListGroup>
        <ListRow
          icon="folder-zip-outline"
          colorVariant="blue"
          title={t('backup:title')}
          subtitle={t('backup:summary')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="backup-restore"
          colorVariant="green"
          title={t('recovery:title')}
          subtitle={t('recovery:summary')}
          onPress={() => navigation.navigate('Recover')}
        />
        {isAdmin && (
          <ListRow
            icon="clipboard-text-clock-outline"
            title={t('auditTrail:title')}
            subtitle={t('auditTrail:summary')}
            onPress={() => navigation.navigate('AuditTrail')}
          />
        )}
        <ListRow
          icon="account-remove-outline"
          colorVariant="red"
          title={t('account:deletion.title')}
          onPress={() => navigation.navigate('DeletionRequest')}
        />
      </ListGroup>
      <SectionLabel label={t('thisPhone')} />
      <DisplayPreferences />
      <SignOutButton />
      <VersionFooter />
    </ScrollScreen>
  );
}
