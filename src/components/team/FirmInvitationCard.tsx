import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { renewInviteCode } from '../../api/firmsApi';
import { SPACING } from '../../constants/theme';
import { useFirmContext, useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembershipAction } from '../../hooks/useMembershipAction';
import { AppText, Button, ButtonRow, Card, ConfirmDialog } from '../common';
import { CodeText, formatCode } from './CodeText';

export function FirmInvitationCard({ inviteCode }: { inviteCode: string }) {
  const { t } = useTranslation(['team', 'common']);
  const { account, platform } = useSession();
  const { firm } = useFirmContext();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const renewCode = useMembershipAction(renewInviteCode, {
    onSuccess: () => setIsConfirming(false),
  });
  const shareCode = useAction(() =>
    platform.sharing.shareText(
      t('invite.shareText', {
        firmName: firm.name,
        serverUrl: account.serverUrl,
        code: formatCode(inviteCode),
      }),
    ),
  );

  return (
    <Card>
      <View style={styles.code}>
        <AppText variant="label" tone="muted" align="center">
          {t('invite.title')}
        </AppText>
        <CodeText code={inviteCode} variant="largeTitle" />
        <AppText variant="secondary" tone="muted" align="center">
          {t('invite.hint')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('invite.renew')}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          icon="share-variant-outline"
          label={t('common:actions.share')}
          onPress={() => shareCode.mutate()}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isConfirming}
        icon="autorenew"
        title={t('invite.renewTitle')}
        message={t('invite.renewMessage')}
        confirmLabel={t('invite.renewConfirm')}
        loading={renewCode.isPending}
        onConfirm={() => renewCode.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
