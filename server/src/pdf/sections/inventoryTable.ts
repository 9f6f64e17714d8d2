import { getInventoryTotal, getItemValue } from '@jurat/domain/fieldRecords/inventoryTotal';
import { formatMoney, formatMoneySum } from '@jurat/domain/fieldRecords/money';
import { findById } from '@jurat/domain/model/rowSet';
import { formatPhotoCitation } from '@jurat/domain/reports/reportFormats';
import type { SnapshotInventoryItem } from '@jurat/domain/reports/reportSnapshot';
import type { Block } from '../layout/pagination';
import { buildTitledTable, type Cell } from '../layout/tables';
import { NO_VALUE } from './formats';
import type { RenderContext } from './renderContext';

function buildItemRow(context: RenderContext, item: SnapshotInventoryItem, index: number): Cell[] {
  const { photos, letterhead } = context.snapshot;
  const photo = findById(photos, item.photoId);
  const itemValue = getItemValue(item);
  return [
    { text: String(index + 1) },
    {
      text: item.description,
      detail: photo && formatPhotoCitation([photo.photoNumber], letterhead.language),
    },
    { text: item.serialNumber || NO_VALUE },
    { text: String(item.quantity) },
    { text: item.unitValue ? formatMoney(item.unitValue, letterhead.language) : NO_VALUE },
    { text: itemValue ? formatMoney(itemValue, letterhead.language) : context.labels.notValued },
  ];
}

function buildTotalRow({ snapshot, labels }: RenderContext): Cell[] {
  const { totals, isPartial } = getInventoryTotal(snapshot.inventoryItems);
  const total = formatMoneySum(totals, snapshot.letterhead.language) || labels.notValued;
  const label = { strong: labels.total, detail: isPartial ? labels.partialTotal : '' };
  return [{}, label, {}, {}, {}, { strong: total }];
}

export function buildInventoryTable(context: RenderContext): Promise<Block[]> {
  const { pdf, snapshot, labels } = context;
  const itemRows = snapshot.inventoryItems.map((item, index) => buildItemRow(context, item, index));
  return buildTitledTable(pdf, {
    title: labels.inventoryItems,
    columns: [
      { title: labels.rowNumber, share: 0.04 },
      { title: labels.description, share: 0.3 },
      { title: labels.serialNumber, share: 0.26 },
      { title: labels.quantity, share: 0.07, align: 'right' },
      { title: labels.unitValue, share: 0.16, align: 'right' },
      { title: labels.itemValue, share: 0.17, align: 'right' },
    ],
    rows: itemRows.length > 0 ? [...itemRows, buildTotalRow(context)] : [],
  });
}
