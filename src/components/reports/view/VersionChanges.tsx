import { findById } from '@jurat/domain/model/rowSet';
import { listFinalReports } from '@jurat/domain/reports/reportSelectors';
import {
  diffWords,
  listDifferingPassages,
  type DifferingPassage,
} from '@jurat/domain/reports/textDiff';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { listReportMedia, type ReportMediaItem } from '../../../services/reports/reportMedia';
import {
  AppText,
  Card,
  Chip,
  EmptyState,
  ListGroup,
  ListRow,
  PillRow,
  RadioPills,
  Screen,
  StackHeader,
} from '../../common';
import { useMediaRowProps } from '../../media/useMediaRowProps';
import { DiffText } from '../DiffText';
import type { LoadedReport } from '../ReportLoader';

interface MediaChange {
  kind: 'added' | 'removed';
  media: ReportMediaItem;
}

function listMediaChanges(oldMedia: ReportMediaItem[], newMedia: ReportMediaItem[]): MediaChange[] {
  const addedMedia = newMedia.filter(({ id }) => !findById(oldMedia, id));
  const removedMedia = oldMedia.filter(({ id }) => !findById(newMedia, id));
  return [
    ...addedMedia.map((media): MediaChange => ({ kind: 'added', media })),
    ...removedMedia.map((media): MediaChange => ({ kind: 'removed', media })),
  ];
}

function PassageCard({ heading, oldText, newText }: DifferingPassage) {
  const segments = useMemo(() => diffWords(oldText, newText), [oldText, newText]);
  return (
    <Card>
      {heading ? (
        <AppText variant="label" tone="muted">
          {heading}
        </AppText>
      ) : null}
      <DiffText segments={segments} />
    </Card>
  );
}

function MediaChangeCard({ kind, media }: MediaChange) {
  const { t } = useTranslation('reports');
  const getRowProps = useMediaRowProps();
  const chip = (
    <Chip label={t(`changes.${kind}`)} colorVariant={kind === 'added' ? 'green' : 'red'} />
  );
  return (
    <ListGroup>
      <ListRow {...getRowProps(media)} trailing={chip} />
    </ListGroup>
  );
}

/** Compares `report` with an earlier final version, by default the one before it. */
export function VersionChanges({ caseRow, rows, report }: LoadedReport) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const [oldVersion, setOldVersion] = useState(report.version - 1);
  const earlierReports = listFinalReports(rows.reports).filter(
    ({ version }) => version < report.version,
  );
  const oldReport = earlierReports.find(({ version }) => version === oldVersion) ?? report;
  const passages = useMemo(
    () => listDifferingPassages(oldReport.body, report.body),
    [oldReport.body, report.body],
  );
  const mediaChanges = listMediaChanges(
    listReportMedia(caseRow, rows, oldReport),
    listReportMedia(caseRow, rows, report),
  );
  const subtitle = t('changes.subtitle', { oldVersion, newVersion: report.version });

  return (
    <Screen
      header={
        <StackHeader title={t('changes.title')} subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      {earlierReports.length > 1 && (
        <View style={styles.item}>
          <PillRow>
            <RadioPills
              options={earlierReports.map(({ version }) => version)}
              value={oldVersion}
              getLabel={version => t('changes.since', { version })}
              onChange={setOldVersion}
            />
          </PillRow>
        </View>
      )}
      <FlashList
        data={[...passages, ...mediaChanges]}
        getItemType={change => ('media' in change ? 'media' : 'passage')}
        renderItem={({ item: change }) => (
          <View style={styles.item}>
            {'media' in change ? <MediaChangeCard {...change} /> : <PassageCard {...change} />}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="equal"
            title={t('changes.sameTitle')}
            message={t('changes.sameMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
