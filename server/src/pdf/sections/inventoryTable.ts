import { getInventoryTotal, getItemValueCents } from '@jurat/domain/fieldRecords/inventoryTotal';
import { formatMoney } from '@jurat/domain/fieldRecords/money';
import { findById } from '@jurat/domain/model/rowSet';
import { formatPhotoCitation } from '@jurat/domain/reports/reportFormats';
import type { SnapshotInventoryItem } from '@jurat/domain/reports/reportSnapshot';
import type { Block } from '../layout/pagination';
import { buildTitledTable, type Cell } from '../layout/tables';
import { NO_VALUE } from './formats';
import type { RenderContext } from './renderContext';

function formatValue({ snapshot, labels }: RenderContext, cents: number | null): string {
  const { currency, language } = snapshot.letterhead;
  return cents === null ? labels.notValued : formatMoney(cents, currency, language);
}

function buildItemRow(context: RenderContext, item: SnapshotInventoryItem, index: number): Cell[] {
  const { photos, letterhead } = context.snapshot;
  const photo = findById(photos, item.photoId);
  return [
    { text: String(index + 1) },
    {
      text: item.description,
      detail: photo && formatPhotoCitation([photo.photoNumber], letterhead.language),
    },
    { text: item.serialNumber || NO_VALUE },
    { text: String(item.quantity) },
    { text: item.unitValueCents === null ? NO_VALUE : formatValue(context, item.unitValueCents) },
    { text: formatValue(context, getItemValueCents(item)) },
  ];
}

function buildTotalRow(context: RenderContext): Cell[] {
  const { snapshot, labels } = context;
  const { totalCents, unvaluedCount } = getInventoryTotal(snapshot.inventoryItems);
  const isPartial = totalCents !== null && unvaluedCount > 0;
  const label = { strong: labels.total, detail: isPartial ? labels.partialTotal : '' };
  return [{}, label, {}, {}, {}, { strong: formatValue(context, totalCents) }];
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
