import { joinLines } from '@jurat/domain/reports/reportFormats';
import { getReportTitle } from '@jurat/domain/reports/reportSections';
import { addSpaceBefore, buildParagraph, buildRule, FULL_WIDTH } from '../layout/blocks';
import type { Block } from '../layout/pagination';
import { COLORS, TEXT_STYLES } from '../layout/styles';
import { buildFieldTable } from '../layout/tables';
import type { Column } from '../layout/textLines';
import { NO_VALUE } from './formats';
import type { RenderContext } from './renderContext';

const CENTERED: Column = { ...FULL_WIDTH, align: 'center' };

function buildLetterhead({ pdf, snapshot }: RenderContext): Block[] {
  const { name, address, phone, email } = snapshot.letterhead;
  const contactDetails = [phone, email].filter(Boolean).join('  ·  ');
  return [
    ...buildParagraph(pdf, name, TEXT_STYLES.firmName, CENTERED),
    ...buildParagraph(pdf, joinLines(address), TEXT_STYLES.firmDetails, CENTERED),
    ...buildParagraph(pdf, contactDetails, TEXT_STYLES.firmDetails, CENTERED),
    ...addSpaceBefore(12, [buildRule(pdf, COLORS.accent)]),
    ...addSpaceBefore(1.5, [buildRule(pdf, COLORS.accent)]),
  ];
}

function buildCaseDetails({ pdf, snapshot, labels }: RenderContext): Block[] {
  const formatVersion = snapshot.signOff ? labels.finalVersion : labels.draftVersion;
  return buildFieldTable(pdf, [
    [labels.reference, { strong: snapshot.reference ?? NO_VALUE }],
    [labels.client, { text: snapshot.clientName || NO_VALUE }],
    [labels.address, { text: joinLines(snapshot.address) || NO_VALUE }],
    [labels.version, { text: formatVersion(snapshot.version) }],
  ]);
}

export function buildFrontMatter(context: RenderContext): Block[] {
  const { pdf, snapshot } = context;
  const reportTitle = getReportTitle(snapshot.caseType, snapshot.letterhead.language);
  return [
    ...buildLetterhead(context),
    ...addSpaceBefore(26, buildParagraph(pdf, reportTitle, TEXT_STYLES.title, CENTERED)),
    ...buildParagraph(pdf, snapshot.title, TEXT_STYLES.subtitle, CENTERED),
    ...addSpaceBefore(22, buildCaseDetails(context)),
    { height: 6 },
  ];
}
