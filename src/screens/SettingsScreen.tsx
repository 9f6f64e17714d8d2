import { useTranslation } from 'react-i18next';
import { ScrollScreen, SectionLabel, TabHeader } from '../components/common';
import { DisplayPreferences } from '../components/settings/DisplayPreferences';
import { ProfileCard } from '../components/settings/ProfileCard';
import { SignOutButton } from '../components/settings/SignOutButton';
import { VersionFooter } from '../components/settings/VersionFooter';
import { SyncStatusCard } from '../components/sync/SyncStatusCard';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen header={<TabHeader title={t('title')} />}>
      <ProfileCard />
      <SyncStatusCard />
      <SectionLabel label={t('thisPhone')} />
      <DisplayPreferences />
      <SignOutButton />
      <VersionFooter />
    </ScrollScreen>
  );
}
