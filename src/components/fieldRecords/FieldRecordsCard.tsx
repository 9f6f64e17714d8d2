import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { Button, CARD_PADDING, joinDetails, ListGroup } from '../common';
import type { FieldRecords } from './fieldRecords';
import { PlanVisitSheet } from './visits/PlanVisitSheet';
import { VisitSummaryRow } from './visits/VisitSummaryRow';

function CardLink(props: { label: string; icon: IconName; onPress: () => void }) {
  return <Button variant="text" size="small" style={styles.link} {...props} />;
}

/** The case detail's summary of visits, with the entry points to parties and inventory. */
export function FieldRecordsCard(records: FieldRecords) {
  const { t } = useTranslation('fieldRecords');
  const navigation = useNavigation();
  const [isPlanning, setIsPlanning] = useState(false);
  const { caseRow, rows } = records;
  const itemCount = excludeDeleted(rows.inventoryItems).length;

  return (
    <>
      <ListGroup>
        <VisitSummaryRow records={records} />
        <View style={styles.links}>
          <CardLink
            icon="account-multiple-outline"
            label={joinDetails([t('parties.title'), excludeDeleted(rows.caseParties).length])}
            onPress={() => navigation.navigate('Parties', { caseId: caseRow.id })}
          />
          {(caseRow.type === 'enforcement' || itemCount > 0) && (
            <CardLink
              icon="package-variant-closed"
              label={joinDetails([t('inventory.title'), itemCount])}
              onPress={() => navigation.navigate('Inventory', { caseId: caseRow.id })}
            />
          )}
          {isCaseEditable(caseRow) && (
            <CardLink
              icon="calendar-clock-outline"
              label={t(caseRow.plannedVisitAt ? 'plan.changeShort' : 'plan.actionShort')}
              onPress={() => setIsPlanning(true)}
            />
          )}
        </View>
      </ListGroup>
      {isPlanning && <PlanVisitSheet caseRow={caseRow} onClose={() => setIsPlanning(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
  link: { flexGrow: 1 },
});
