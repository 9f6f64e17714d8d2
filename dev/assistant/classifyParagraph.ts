import type { CaseType } from '@jurat/domain/model/case';
import type { ReportSectionId } from '@jurat/domain/reports/reportSections';

const INSTRUCTION = /instruct|on behalf of|requête|requérant|mission/i;
const ATTENDANCE =
  /\barriv|attended|let (me )?in\b|left at|locksmith|me présente|me transporte|quitte les lieux|serrurier|m['’]ouvre/i;
const CLOSING = /drawn up|je dresse le/i;

/** For each case type, the sections that keywords select, first match first, and the default. */
const SECTION_RULES: Record<
  CaseType,
  { keywords: [ReportSectionId, RegExp][]; defaultSection: ReportSectionId }
> = {
  finding: {
    keywords: [
      ['closing', CLOSING],
      ['statements', /\b(stated|states|said|says|told me|déclare|dit|indique)\b/i],
      ['instruction', INSTRUCTION],
      ['attendance', ATTENDANCE],
    ],
    defaultSection: 'findings',
  },
  service: {
    keywords: [
      ['closing', CLOSING],
      ['instruction', INSTRUCTION],
      ['noticeLeft', /left a notice|notice left|avis de passage/i],
      ['mannerOfService', /\b(served|handed|remets|remis)\b/i],
      ['attempts', /attempt|attended|no answer|knocked|rang\b|passage|me présente|ne répond/i],
    ],
    defaultSection: 'addressChecks',
  },
  enforcement: {
    keywords: [
      ['closing', CLOSING],
      ['parties', INSTRUCTION],
      ['paymentDemand', /demand|\bpay|paiement/i],
      ['judgment', /judgment|warrant|\bwrit\b|jugement|titre exécutoire/i],
      ['sumOwed', /\bowe[ds]\b|sommes? dues?/i],
      ['outcome', /agreement|removed|gardien|enlèvement/i],
      ['inventory', /goods|serial|estimated|biens|série|estimée/i],
    ],
    defaultSection: 'entry',
  },
  other: {
    keywords: [
      ['closing', CLOSING],
      ['instruction', INSTRUCTION],
    ],
    defaultSection: 'stepsTaken',
  },
};

export function getDefaultSection(caseType: CaseType): ReportSectionId {
  return SECTION_RULES[caseType].defaultSection;
}

export function classifyParagraph(text: string, caseType: CaseType): ReportSectionId {
  const rule = SECTION_RULES[caseType].keywords.find(([, pattern]) => pattern.test(text));
  return rule?.[0] ?? getDefaultSection(caseType);
}
