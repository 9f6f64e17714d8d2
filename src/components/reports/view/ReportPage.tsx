import { parseReportBody } from '@jurat/domain/reports/reportBody';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { listReportMedia } from '../../../services/reports/reportMedia';
import { Card, SectionLabel } from '../../common';
import type { LoadedReport } from '../ReportLoader';
import { BodyBlockText } from './BodyBlockText';
import { ReportHeading } from './ReportHeading';
import { ReportMediaRow } from './ReportMediaRow';
import { SignOff } from './SignOff';

export function ReportPage(contents: LoadedReport) {
  const { t } = useTranslation('reports');
  const { caseRow, rows, report } = contents;
  const blocks = useMemo(() => parseReportBody(report.body), [report.body]);
  const mediaItems = listReportMedia(caseRow, rows, report);

  const signOff = (
    <>
      <SignOff report={report} />
      {mediaItems.length > 0 && (
        <View style={styles.mediaLabel}>
          <SectionLabel label={t('finalise.media')} count={mediaItems.length} />
        </View>
      )}
    </>
  );
  const items = [
    ...blocks.map(block => ({ itemType: 'block', element: <BodyBlockText block={block} /> })),
    { itemType: 'signOff', element: signOff },
    ...mediaItems.map(media => ({ itemType: 'media', element: <ReportMediaRow media={media} /> })),
  ];

  return (
    <Card padded={false} style={styles.page}>
      <FlashList
        data={items}
        getItemType={item => item.itemType}
        renderItem={({ item }) => item.element}
        ListHeaderComponent={<ReportHeading {...contents} />}
        contentContainerStyle={styles.content}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    marginBottom: SPACING.md,
  },
  content: { paddingBottom: SPACING.lg },
  mediaLabel: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
