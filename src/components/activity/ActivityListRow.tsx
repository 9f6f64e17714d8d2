import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ActivityRow } from '../../services/activity/activityList';
import type { ActivityScope } from '../../types/activity';
import { CaseCard } from '../cases/CaseCard';
import { useOpenCase } from '../cases/useOpenCase';
import { AppText, Card, ListRow } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { MEASURE_APPEARANCE } from './measureAppearance';

const THUMBNAIL_SIZE = 56;

export function ActivityListRow({ row, scope }: { row: ActivityRow; scope: ActivityScope }) {
  const { t } = useTranslation(['activity', 'common']);
  const navigation = useNavigation();
  const openCase = useOpenCase();
  const { formatDateTime } = useFormatters();

  if (row.kind === 'case') {
    return (
      <CaseCard summary={row.summary} onPress={() => openCase(row.summary)}>
        {'measure' in scope && row.occurredAt !== undefined && (
          <AppText variant="secondary">
            {`${t(`event.${scope.measure}`)} · ${formatDateTime(row.occurredAt)}`}
          </AppText>
        )}
      </CaseCard>
    );
  }

  const { caseId, itemNumber, occurredAt, reference, title } = row.item;
  const itemName =
    row.kind === 'report'
      ? t('list.report', { version: itemNumber ?? '' })
      : t('list.photo', { photoNumber: row.photo.photoNumber });
  const subtitle = `${reference ?? t('common:pendingReference')} · ${itemName}`;
  const date = (
    <AppText variant="secondary" tone="muted">
      {formatDateTime(occurredAt)}
    </AppText>
  );
  return (
    <Card padded={false}>
      {row.kind === 'report' ? (
        <ListRow
          {...MEASURE_APPEARANCE.reports}
          title={title}
          subtitle={subtitle}
          onPress={() => navigation.navigate('ReportView', { caseId, reportId: row.id })}
        >
          {date}
        </ListRow>
      ) : (
        <ListRow
          leading={<PhotoThumbnail photo={row.photo} size={THUMBNAIL_SIZE} />}
          title={title}
          subtitle={subtitle}
          showChevron={false}
          onPress={() => navigation.navigate('PhotoViewer', { caseId, photoId: row.id })}
        >
          {date}
        </ListRow>
      )}
    </Card>
  );
}
