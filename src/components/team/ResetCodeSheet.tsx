import type { IssuedResetCode } from '@jurat/domain/api/account';
import { useTranslation } from 'react-i18next';
import { issueResetCode } from '../../api/membersApi';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { AppText, Banner, Button, ButtonRow, Card, Sheet } from '../common';
import { CodeText, formatCode } from './CodeText';

export function ResetCodeSheet({ member, onClose }: { member: TeamMember; onClose: () => void }) {
  const { t } = useTranslation(['team', 'common']);
  const { formatTime } = useFormatters();
  const { api, platform } = useSession();
  const issueCode = useAction(() => issueResetCode(api, member.id));
  const shareCode = useAction(({ resetCode, expiresAt }: IssuedResetCode) =>
    platform.sharing.shareText(
      t('resetCode.shareText', { code: formatCode(resetCode), time: formatTime(expiresAt) }),
    ),
  );
  const issuedCode = issueCode.data;

  const footer = issuedCode ? (
    <ButtonRow>
      <Button variant="neutral" label={t('common:actions.done')} onPress={onClose} />
      <Button
        icon="share-variant-outline"
        label={t('common:actions.share')}
        onPress={() => shareCode.mutate(issuedCode)}
      />
    </ButtonRow>
  ) : (
    <Button
      label={t('resetCode.issue')}
      loading={issueCode.isPending}
      onPress={() => issueCode.mutate()}
    />
  );

  return (
    <Sheet
      visible
      icon="lock-reset"
      title={t('resetCode.title')}
      subtitle={member.name}
      footer={footer}
      onClose={onClose}
    >
      {issuedCode ? (
        <>
          <Card>
            <CodeText code={issuedCode.resetCode} variant="title" />
            <AppText variant="secondary" tone="muted" align="center">
              {t('resetCode.validity', { time: formatTime(issuedCode.expiresAt) })}
            </AppText>
          </Card>
          <AppText tone="muted">{t('resetCode.instructions', { email: issuedCode.email })}</AppText>
        </>
      ) : (
        <>
          <AppText tone="muted">{t('resetCode.explanation')}</AppText>
          <Banner colorVariant="amber" message={t('resetCode.warning', { name: member.name })} />
        </>
      )}
    </Sheet>
  );
}
