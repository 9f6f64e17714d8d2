import { listReportSections, type ReportSectionId } from './reportSections';
import {
  writeDocuments,
  writeInventory,
  writeObservations,
  writeSiteNotes,
} from './template/evidenceParagraphs';
import { writeAllParties, writeInstruction, writePartiesByRole } from './template/partyParagraphs';
import {
  createTemplateContext,
  type ReportTemplateInput,
  type TemplateContext,
} from './template/templateContext';
import { writeAttempts, writeDatedOutcomes, writeVisits } from './template/visitParagraphs';

/** Returns the section's paragraphs, some of which may be empty. */
function writeSection(context: TemplateContext, sectionId: ReportSectionId): string[] {
  const { placeholders, closing } = context.phrases;
  // A record of service has sections of its own for the parties and the documents.
  const isService = context.caseRow.type === 'service';
  switch (sectionId) {
    case 'instruction':
      return [writeInstruction(context), isService ? '' : writeAllParties(context)];
    case 'attendance':
      return [...writeVisits(context), placeholders.entry];
    case 'findings':
      return writeObservations(context, placeholders.observations);
    case 'servedDocuments':
      return [writeDocuments(context) || placeholders.servedDocuments];
    case 'addressee':
      return writePartiesByRole(context, 'addressee');
    case 'attempts':
      return writeAttempts(context);
    case 'addressChecks':
      return writeObservations(context, placeholders.addressChecks);
    case 'mannerOfService':
      return [
        writeDatedOutcomes(context, ['served_in_person', 'left_with_person']) ||
          placeholders.mannerOfService,
      ];
    case 'noticeLeft':
      return [writeDatedOutcomes(context, ['notice_left']) || placeholders.noticeLeft];
    case 'parties':
      return [writeInstruction(context), ...writePartiesByRole(context, 'debtor')];
    case 'entry':
      return [...writeVisits(context), placeholders.entry, ...writeSiteNotes(context)];
    case 'inventory':
      return writeInventory(context);
    case 'stepsTaken':
      return [...writeVisits(context), ...writeObservations(context, placeholders.observations)];
    case 'closing':
      return [isService ? '' : writeDocuments(context), closing];
    case 'statements':
    case 'judgment':
    case 'sumOwed':
    case 'paymentDemand':
    case 'outcome':
      return [placeholders[sectionId]];
  }
}

/** Writes a report body from one case's rows. A fact that is not recorded is a `[placeholder]`. */
export function buildReportTemplate(input: ReportTemplateInput): string {
  const context = createTemplateContext(input);
  return listReportSections(input.caseRow.type, input.firm.language)
    .map(({ id, heading }) => {
      const paragraphs = writeSection(context, id).filter(Boolean);
      return `# ${heading}\n${paragraphs.join('\n\n')}`;
    })
    .join('\n\n');
}
