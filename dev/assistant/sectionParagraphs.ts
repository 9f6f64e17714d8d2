import type { CaseType } from '@jurat/domain/model/case';
import type { Language } from '@jurat/domain/model/firm';
import { listReportSections, type ReportSectionId } from '@jurat/domain/reports/reportSections';
import { englishPhrases } from '@jurat/domain/reports/template/englishPhrases';
import { frenchPhrases } from '@jurat/domain/reports/template/frenchPhrases';
import { classifyParagraph } from './classifyParagraph';

export const PHRASES = { en: englishPhrases, fr: frenchPhrases };

export interface SectionParagraph {
  sectionId: ReportSectionId;
  text: string;
}

/** A paragraph under one of the report's own headings stays there. Any other goes by keywords. */
export function assignBodyParagraphs(
  body: string,
  caseType: CaseType,
  language: Language,
): SectionParagraph[] {
  const sections = listReportSections(caseType, language);
  const paragraphs: SectionParagraph[] = [];
  let currentSectionId: ReportSectionId | undefined;
  for (const block of body.split(/\n\s*\n|\n(?=# )/)) {
    const [firstLine = '', ...otherLines] = block.trim().split('\n');
    const section = sections.find(
      ({ heading }) => firstLine.trim().toLowerCase() === `# ${heading.toLowerCase()}`,
    );
    if (firstLine.startsWith('# ')) {
      currentSectionId = section?.id;
    }
    const text = section ? otherLines.join('\n') : block.trim().replace(/^# /, '## ');
    paragraphs.push({ sectionId: currentSectionId ?? classifyParagraph(text, caseType), text });
  }
  return paragraphs;
}

function describeEmptySection(sectionId: ReportSectionId, heading: string, language: Language) {
  const { closing, placeholders } = PHRASES[language];
  const textsBySection: Partial<Record<ReportSectionId, string>> = { ...placeholders, closing };
  return textsBySection[sectionId] ?? `[${heading.toLowerCase()}]`;
}

export function writeSections(
  paragraphs: SectionParagraph[],
  caseType: CaseType,
  language: Language,
): string {
  return listReportSections(caseType, language)
    .map(({ id, heading }) => {
      const texts = paragraphs
        .filter(({ sectionId, text }) => sectionId === id && text)
        .map(({ text }) => text);
      return `# ${heading}\n${texts.join('\n\n') || describeEmptySection(id, heading, language)}`;
    })
    .join('\n\n');
}
