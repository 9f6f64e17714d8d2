import { getInventoryTotal, getItemValue } from '../../fieldRecords/inventoryTotal';
import { formatMoney, formatMoneySum } from '../../fieldRecords/money';
import type { InventoryItem, Money } from '../../model/fieldRecords';
import type { Photo } from '../../model/media';
import { groupPhotosByArea } from '../photoGroups';
import { escapeHeadingMarkers } from '../reportBody';
import { formatPhotoCitation, joinLines } from '../reportFormats';
import { joinSentences, writeList } from './prose';
import { describeOtherAuthor, type TemplateContext } from './templateContext';

/** Puts a caption or description on one line, without its full stop, so that a clause can follow. */
function formatClause(text: string): string {
  return joinLines(text).replace(/\.$/, '');
}

export function writeSiteNotes(context: TemplateContext): string[] {
  const paragraphs = context.rows.notes
    .filter(note => note.siteObservation)
    .map(note =>
      joinSentences([escapeHeadingMarkers(note.text), describeOtherAuthor(context, note.authorId)]),
    );
  return paragraphs.length > 0 ? [context.phrases.notesIntroduction, ...paragraphs] : [];
}

/** Photos with the same caption and source share one citation. */
function describePhotos({ firm, phrases }: TemplateContext, photos: Photo[]): string[] {
  const descriptions = photos.map(({ caption, captureSource }) => {
    const photoNumbers = photos
      .filter(photo => photo.caption === caption && photo.captureSource === captureSource)
      .map(photo => photo.photoNumber);
    const citation = formatPhotoCitation(photoNumbers, firm.language);
    const source = captureSource === 'gallery' ? `, ${phrases.imported}` : '';
    return `${formatClause(caption) || phrases.placeholders.observations} (${citation}${source})`;
  });
  return [...new Set(descriptions)];
}

/** Writes the site notes, then the photos by area, or `placeholder` if there are neither. */
export function writeObservations(context: TemplateContext, placeholder: string): string[] {
  const photoLists = groupPhotosByArea(context.rows.photos).map(({ areaLabel, photos }) =>
    writeList(
      areaLabel ? `## ${areaLabel}` : context.phrases.photosIntroduction,
      describePhotos(context, photos),
    ),
  );
  const paragraphs = [...writeSiteNotes(context), ...photoLists];
  return paragraphs.length > 0 ? paragraphs : [placeholder];
}

export function writeDocuments({ rows, phrases }: TemplateContext): string {
  return writeList(
    phrases.documentsIntroduction,
    rows.documents.map(({ label }) => label),
  );
}

function formatValue({ firm, phrases }: TemplateContext, value: Money | null): string {
  return value ? formatMoney(value, firm.language) : phrases.placeholders.value;
}

/** The item's photo is not cited, because a citation would put it in the PDF. */
function describeInventoryItem(context: TemplateContext, item: InventoryItem): string {
  const { phrases } = context;
  const unitValue = formatValue(context, item.unitValue);
  const itemValue = formatValue(context, getItemValue(item));
  const clauses = [
    formatClause(item.description),
    item.quantity > 1 && phrases.quantity(item.quantity),
    item.serialNumber && phrases.serialNumber(item.serialNumber),
    unitValue === itemValue
      ? phrases.value(itemValue)
      : phrases.unitAndItemValue(unitValue, itemValue),
  ];
  return clauses.filter(Boolean).join(', ');
}

export function writeInventory(context: TemplateContext): string[] {
  const { rows, firm, phrases } = context;
  if (rows.inventoryItems.length === 0) {
    return [phrases.placeholders.inventoryItems];
  }
  const { totals, isPartial } = getInventoryTotal(rows.inventoryItems);
  const total = formatMoneySum(totals, firm.language) || phrases.placeholders.value;
  return [
    writeList(
      phrases.inventoryIntroduction,
      rows.inventoryItems.map(item => describeInventoryItem(context, item)),
    ),
    joinSentences([isPartial ? phrases.partialTotal(total) : phrases.total(total)]),
  ];
}
