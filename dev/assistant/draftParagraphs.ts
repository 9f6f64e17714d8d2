import type { PromptContext } from '@jurat/domain/api/assistant';
import type { CaseType } from '@jurat/domain/model/case';
import type { Language } from '@jurat/domain/model/firm';
import { groupPhotosByArea } from '@jurat/domain/reports/photoGroups';
import { getCitedPhotoNumbers } from '@jurat/domain/reports/photoCitations';
import { formatList } from '@jurat/domain/reports/reportFormats';
import type { ReportSectionId } from '@jurat/domain/reports/reportSections';
import { joinSentences, writeList } from '@jurat/domain/reports/template/prose';
import { classifyParagraph, getDefaultSection } from './classifyParagraph';
import { formalizeText } from './rephraseText';
import { PHRASES, type SectionParagraph } from './sectionParagraphs';

const VISIT_SECTIONS: Record<CaseType, ReportSectionId> = {
  finding: 'attendance',
  service: 'attempts',
  enforcement: 'entry',
  other: 'stepsTaken',
};

function draftParties(context: PromptContext, language: Language): SectionParagraph[] {
  const { caseType, client, parties, body } = context;
  const phrases = PHRASES[language];
  const listNames = (role: string) =>
    formatList(
      parties
        .filter(party => party.role === role && !body.includes(party.placeholder))
        .map(party => party.placeholder),
      language,
    );
  const clientName = client ?? phrases.placeholders.client;
  const [addressees, debtors] = [listNames('addressee'), listNames('debtor')];
  return [
    {
      sectionId: caseType === 'enforcement' ? 'parties' : 'instruction',
      text: joinSentences([
        body.includes(clientName) ? '' : phrases.instructedBy(clientName),
        debtors && phrases.debtors(debtors),
      ]),
    },
    { sectionId: 'addressee', text: joinSentences([addressees && phrases.addressees(addressees)]) },
  ];
}

function draftVisits(context: PromptContext, language: Language): SectionParagraph[] {
  const { placeholders, ...phrases } = PHRASES[language];
  return context.visits.flatMap((visit, index): SectionParagraph[] => {
    const { date, time } = visit.arrivedAt;
    if (context.body.includes(date) && context.body.includes(time)) {
      return [];
    }
    const names = formatList(visit.presentParties, language);
    const outcome = visit.outcome
      ? phrases.outcomes[visit.outcome](
          visit.recipient ?? placeholders.recipient,
          visit.recipientCapacity ?? placeholders.recipientCapacity,
        )
      : '';
    const text = joinSentences([
      outcome && phrases.attempt(index + 1),
      index > 0 && visit.addressPlaceholder === context.visits[index - 1]?.addressPlaceholder
        ? phrases.laterArrival(date, time)
        : phrases.arrival(date, time, visit.addressPlaceholder ?? placeholders.address),
      names && phrases.presentParties(names),
      outcome || phrases.departure(visit.leftAt?.time ?? placeholders.departureTime),
    ]);
    const datedOutcome = joinSentences([phrases.datedEvent(outcome, date, time)]);
    const isServed = visit.outcome === 'served_in_person' || visit.outcome === 'left_with_person';
    return [
      { sectionId: VISIT_SECTIONS[context.caseType], text },
      { sectionId: 'mannerOfService', text: isServed ? datedOutcome : '' },
      { sectionId: 'noticeLeft', text: visit.outcome === 'notice_left' ? datedOutcome : '' },
    ];
  });
}

/** Office notes are used only if the case has no site observation. */
function draftNotes(
  { caseType, notes, body }: PromptContext,
  language: Language,
): SectionParagraph[] {
  const siteNotes = notes.filter(note => note.siteObservation);
  return (siteNotes.length > 0 ? siteNotes : notes)
    .filter(note => !body.includes(note.text))
    .map(note => formalizeText(note.text, language))
    .map(text => ({ sectionId: classifyParagraph(text, caseType), text }));
}

function draftPhotos(
  { caseType, captions, body }: PromptContext,
  language: Language,
): SectionParagraph[] {
  const citedNumbers = getCitedPhotoNumbers(body);
  const photos = captions
    .map(({ text, areaLabel = '', photoNumber }, index) => ({
      text,
      areaLabel,
      photoNumber: photoNumber ?? index + 1,
    }))
    .filter(photo => photo.text && !citedNumbers.has(photo.photoNumber));
  return groupPhotosByArea(photos).map(group => ({
    sectionId: getDefaultSection(caseType),
    text: writeList(
      group.areaLabel ? `## ${group.areaLabel}` : PHRASES[language].photosIntroduction,
      group.photos.map(
        ({ text, photoNumber }) =>
          `${formalizeText(text, language).replace(/\.$/, '')} (Photo ${photoNumber})`,
      ),
    ),
  }));
}

function draftInventory(context: PromptContext, language: Language): SectionParagraph[] {
  const { inventoryItems, inventoryTotal, body } = context;
  const phrases = PHRASES[language];
  const lines = inventoryItems
    .filter(item => !body.includes(item.description))
    .map(({ description, quantity, serialNumber, totalValue }) =>
      [
        description,
        phrases.quantity(quantity),
        ...(serialNumber ? [phrases.serialNumber(serialNumber)] : []),
        phrases.value(totalValue ?? phrases.placeholders.value),
      ].join(', '),
    );
  const describeTotal = inventoryItems.every(item => item.totalValue)
    ? phrases.total
    : phrases.partialTotal;
  return [
    { sectionId: 'inventory', text: writeList(phrases.inventoryIntroduction, lines) },
    { sectionId: 'inventory', text: inventoryTotal ? `${describeTotal(inventoryTotal)}.` : '' },
  ];
}

/** Writes a paragraph for each part of the case material that the body does not cover yet. */
export function draftParagraphs(context: PromptContext, language: Language): SectionParagraph[] {
  return [
    ...draftParties(context, language),
    ...draftVisits(context, language),
    ...draftNotes(context, language),
    // A citation would put a photo of a seizure in the PDF.
    ...(context.caseType === 'enforcement' ? [] : draftPhotos(context, language)),
    ...draftInventory(context, language),
  ].filter(paragraph => !context.body.includes(paragraph.text));
}
