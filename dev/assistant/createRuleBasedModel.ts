import type { AssistantModel, AssistantTask } from '../../server/src/assistant/assistantModel';
import { draftParagraphs } from './draftParagraphs';
import { formalizeText, rephraseText } from './rephraseText';
import { assignBodyParagraphs, writeSections } from './sectionParagraphs';

async function generateSuggestion({ action, language, promptContext }: AssistantTask) {
  const { caseType, notes, body, selection = '' } = promptContext;
  if (action === 'rephrase') {
    return rephraseText(selection, language);
  }
  const bodyParagraphs = assignBodyParagraphs(body, caseType, language);
  if (action === 'restructure') {
    return writeSections(bodyParagraphs, caseType, language);
  }
  const rewordedParagraphs = bodyParagraphs.map(({ sectionId, text }) => {
    const isCopiedNote = notes.some(note => [note.text, `${note.text}.`].includes(text));
    return { sectionId, text: isCopiedNote ? formalizeText(text, language) : text };
  });
  const newParagraphs = draftParagraphs(promptContext, language);
  return writeSections([...rewordedParagraphs, ...newParagraphs], caseType, language);
}

/** A fake for development without AI_BASE_URL. It derives its text from the request by rules. */
export function createRuleBasedModel(): AssistantModel {
  return { generateSuggestion };
}
