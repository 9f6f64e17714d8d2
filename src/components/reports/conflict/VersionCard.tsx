import type { Report } from '@jurat/domain/model/report';
import type { DiffSegment } from '@jurat/domain/reports/textDiff';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberName } from '../../../hooks/useMemberName';
import { AppText, Avatar, Button, Card, Divider, RowText } from '../../common';
import { DiffText } from '../DiffText';

type DiffSide = 'added' | 'removed';

interface VersionCardProps {
  report: Report;
  title: string;
  keepLabel: string;
  /** One diff per passage. The card shows the segments of kind `side`, and those both sides share. */
  diffs: DiffSegment[][];
  side: DiffSide;
  disabled: boolean;
  onKeep: () => void;
}

function PassageText({ diff, side }: { diff: DiffSegment[]; side: DiffSide }) {
  const { t } = useTranslation('reports');
  const segments = diff
    .filter(({ kind }) => kind === side || kind === 'unchanged')
    .map(({ kind, text }) => ({ kind: 'unchanged' as const, text, isMarked: kind === side }));
  return segments.length > 0 ? (
    <DiffText segments={segments} />
  ) : (
    <AppText variant="secondary" tone="muted">
      {t('conflict.missingPassage')}
    </AppText>
  );
}

export function VersionCard({
  report,
  title,
  keepLabel,
  diffs,
  side,
  disabled,
  onKeep,
}: VersionCardProps) {
  const { formatDateTime } = useFormatters();
  const getMemberName = useMemberName();
  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={getMemberName(report.updatedBy)} />
        <RowText title={title} subtitle={formatDateTime(report.updatedAt)} />
      </View>
      {diffs.map((diff, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <PassageText diff={diff} side={side} />
        </Fragment>
      ))}
      <Button variant="tonal" label={keepLabel} disabled={disabled} onPress={onKeep} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
