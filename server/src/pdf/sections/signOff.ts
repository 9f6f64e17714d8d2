import type { SignOff } from '@jurat/domain/reports/reportSnapshot';
import { addSpaceBefore, buildHeading, buildParagraph, keepTogether } from '../layout/blocks';
import { hasUnprintableCharacter } from '../layout/fonts';
import type { Block } from '../layout/pagination';
import { TEXT_STYLES } from '../layout/styles';
import { buildFieldTable, type Field } from '../layout/tables';
import { formatDateAndTime, NO_VALUE } from './formats';
import type { RenderContext } from './renderContext';

function buildSignOffTable(context: RenderContext, signOff: SignOff): Block[] {
  const { pdf, snapshot, snapshotSha256, labels } = context;
  const fields: Field[] = [
    [labels.signedOffBy, { strong: signOff.displayName }],
    [labels.signedOffAt, { text: formatDateAndTime(context, signOff.finalisedAt) }],
    [labels.receivedAt, { text: formatDateAndTime(context, signOff.receivedAt) }],
    [labels.snapshotHash, { detail: snapshotSha256 ?? NO_VALUE }],
  ];
  if (snapshot.aiAssisted) {
    fields.push([labels.drafting, { text: labels.aiAssisted }]);
  }
  return buildFieldTable(pdf, fields);
}

function buildEndnotes({ pdf, snapshot, labels }: RenderContext): Block[] {
  const notes = [labels.timeZoneNote(snapshot.letterhead.timeZone)];
  if (hasUnprintableCharacter(JSON.stringify(snapshot))) {
    notes.push(labels.codePointNote);
  }
  return buildParagraph(pdf, notes.join('\n'), TEXT_STYLES.detail);
}

export function buildSignOff(context: RenderContext): Block[] {
  const { pdf, snapshot, labels } = context;
  const content = snapshot.signOff
    ? buildSignOffTable(context, snapshot.signOff)
    : buildParagraph(pdf, labels.notSignedOff, TEXT_STYLES.body);
  return keepTogether([
    ...buildHeading(pdf, labels.signOff),
    ...addSpaceBefore(6, content),
    ...addSpaceBefore(8, buildEndnotes(context)),
  ]);
}
