import type { AssistantModel, AssistantTask } from '../../server/src/assistant/assistantModel';
import { draftParagraphs } from './draftParagraphs';
import { rephraseText } from './rephraseText';
import { assignBodyParagraphs, writeSections } from './sectionParagraphs';

async function generateSuggestion({ action, language, promptContext }: AssistantTask) {
  const { caseType, body, selection = '' } = promptContext;
  if (action === 'rephrase') {
    return rephraseText(selection, language);
  }
  const bodyParagraphs = assignBodyParagraphs(body, caseType, language);
  const newParagraphs = action === 'draft' ? draftParagraphs(promptContext, language) : [];
  return writeSections([...bodyParagraphs, ...newParagraphs], caseType, language);
}

/** A fake for development without AI_BASE_URL. It derives its text from the request by rules. */
export function createRuleBasedModel(): AssistantModel {
  return { generateSuggestion };
}
