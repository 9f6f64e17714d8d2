import { isCaseEditable } from '@jurat/domain/cases/transitions';
import type { CaseDocument } from '@jurat/domain/model/media';
import { isMediaInFinalReport } from '@jurat/domain/reports/reportSelectors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../constants/theme';
import { useSession } from '../../../context/SessionContext';
import { useTheme } from '../../../context/ThemeContext';
import { showToast } from '../../../context/toast';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName } from '../../../hooks/useMemberName';
import { openMedia } from '../../../services/media/shareFile';
import type { CaseContents } from '../../caseDetail/caseSectionTypes';
import {
  ActionSheet,
  AppText,
  Card,
  CARD_PADDING,
  IconButton,
  ListRow,
  type SheetAction,
} from '../../common';
import { DeleteMediaDialog } from '../DeleteMediaDialog';
import { UploadChip } from '../UploadChip';
import { getUploadState } from '../uploadState';
import { useShareMedia } from '../useMediaActions';
import { formatDocumentType } from './documentType';

interface DocumentCardProps {
  caseDocument: CaseDocument;
  contents: CaseContents;
}

export function DocumentCard({ caseDocument, contents }: DocumentCardProps) {
  const { t } = useTranslation(['media', 'common', 'errors']);
  const session = useSession();
  const { colors } = useTheme();
  const { formatFileSize, formatShortDate } = useFormatters();
  const getMemberName = useMemberName();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const { id, label, mimeType, sizeBytes, authorId, createdAt } = caseDocument;
  const uploadState = getUploadState(caseDocument, contents.queueStates);
  const isRemote = uploadState === 'remote';
  const isInFinalReport = isMediaInFinalReport(contents.rows.reports, id);
  const isPdf = mimeType === 'application/pdf';
  const summary = `${formatDocumentType(mimeType)} · ${formatFileSize(sizeBytes)}`;

  const shareDocument = useShareMedia(caseDocument, label);
  const openDocument = useAction(() => openMedia(session, caseDocument, label), {
    onSuccess(hasViewer) {
      if (!hasViewer) {
        const action = { label: t('common:actions.share'), onPress: () => shareDocument.mutate() };
        showToast({ type: 'error', message: t('documents.noViewer'), action });
      }
    },
  });
  const isBusy = openDocument.isPending || shareDocument.isPending;

  const actions: SheetAction[] = [
    {
      title: t('common:actions.open'),
      icon: 'open-in-new',
      disabled: isRemote,
      onPress: openDocument.mutate,
    },
    {
      title: t('common:actions.share'),
      icon: 'share-variant-outline',
      disabled: isRemote,
      onPress: shareDocument.mutate,
    },
  ];
  if (isCaseEditable(contents.caseRow)) {
    actions.push({
      title: t('common:actions.delete'),
      description: isInFinalReport ? t('errors:media_in_final_report') : undefined,
      icon: 'trash-can-outline',
      destructive: true,
      disabled: isInFinalReport,
      onPress: () => setOverlay('delete'),
    });
  }

  const control = isBusy ? (
    <ActivityIndicator
      aria-label={t('documents.preparing')}
      color={colors.accent}
      style={styles.control}
    />
  ) : (
    <IconButton
      variant="plain"
      tone="muted"
      icon="dots-horizontal"
      label={t('documents.actions', { label })}
      onPress={() => setOverlay('menu')}
      style={styles.control}
    />
  );

  return (
    <Card padded={false}>
      <ListRow
        icon={isPdf ? 'file-document-outline' : 'file-image-outline'}
        colorVariant={isPdf ? 'indigo' : 'teal'}
        title={label}
        subtitle={`${summary} · ${formatShortDate(createdAt)}`}
        control={control}
        disabled={isBusy}
        onPress={isRemote ? undefined : () => openDocument.mutate()}
      >
        <AppText variant="secondary" tone="muted">
          {getMemberName(authorId)}
        </AppText>
      </ListRow>
      {uploadState !== 'uploaded' && (
        <View style={styles.uploadState}>
          <UploadChip media={caseDocument} state={uploadState} />
        </View>
      )}
      <ActionSheet
        visible={overlay === 'menu'}
        title={label}
        subtitle={summary}
        actions={actions}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'delete' && (
        <DeleteMediaDialog
          kind="document"
          media={caseDocument}
          name={label}
          onClose={() => setOverlay(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { width: SIZES.touchTarget, marginHorizontal: -SPACING.sm },
  uploadState: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md },
});
