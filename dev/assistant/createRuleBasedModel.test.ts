import { ASSISTANT_REQUEST_SCHEMAS, type AssistantAction } from '@jurat/domain/api/assistant';
import type { Language } from '@jurat/domain/model/firm';
import { createRuleBasedModel } from './createRuleBasedModel';

const FINDING = {
  client: '[CLIENT]',
  notes: ['there is a big stain, approx 40 cm wide', '[PERSON_1] said it began in May'],
  captions: [{ photoNumber: 3, text: 'stain above the sink', areaLabel: 'Kitchen' }],
};

function generateSuggestion(action: AssistantAction, language: Language, request: object) {
  const promptContext = ASSISTANT_REQUEST_SCHEMAS[action].parse({
    caseType: 'finding',
    ...request,
  });
  return createRuleBasedModel().generateSuggestion(
    { action, language, promptContext },
    new AbortController().signal,
  );
}

it('drafts findings from notes and captions', async () => {
  expect(await generateSuggestion('draft', 'en', FINDING)).toContain(
    '# Findings\nI observed a large stain, approximately 40 cm wide.\n\n## Kitchen\n- Stain above the sink (Photo 3).',
  );
});

it('keeps statements apart from observations', async () => {
  expect(await generateSuggestion('draft', 'en', FINDING)).toContain(
    '# Statements heard\n[PERSON_1] stated that it began in May.',
  );
});

it('repeats nothing that the body already says', async () => {
  const body = await generateSuggestion('draft', 'en', FINDING);

  expect(await generateSuggestion('draft', 'en', { ...FINDING, body })).toBe(body);
});

it('drafts service attempts in French', async () => {
  const visits = [{ arrivedAt: { date: '8 janvier 2027', time: '9 h 02' }, outcome: 'no_answer' }];

  expect(await generateSuggestion('draft', 'fr', { caseType: 'service', visits })).toMatch(
    /# Diligences\n.*Le 8 janvier 2027 à 9 h 02.*Personne ne répond\./,
  );
});

it('drafts the inventory', async () => {
  const inventoryItems = [{ description: 'Van', quantity: 1, totalValue: '€900.00' }];

  expect(
    await generateSuggestion('draft', 'en', { caseType: 'enforcement', inventoryItems }),
  ).toContain('- Van, quantity 1, estimated at €900.00.');
});

it('restructures loose paragraphs under the headings', async () => {
  const body = 'The wall is damp.\n\nI arrived at 9:02.';

  expect(await generateSuggestion('restructure', 'en', { body })).toContain(
    '# Attendance\nI arrived at 9:02.\n\n# Findings\nThe wall is damp.',
  );
});

it.each([
  ['en', "knocked twice & couldn't get in", 'I knocked twice and could not get in.'],
  [
    'fr',
    'il y a une fissure dans la sdb',
    'Je constate la présence d’une fissure dans la salle de bains.',
  ],
] as const)('rephrases shorthand in %s', async (language, selection, expected) => {
  expect(await generateSuggestion('rephrase', language, { selection })).toBe(expected);
});

it('rewords a note that was copied into the body', async () => {
  const request = { notes: ['big stain'], body: '# Findings\nbig stain.' };

  expect(await generateSuggestion('draft', 'en', request)).toContain(
    '# Findings\nLarge stain.\n\n#',
  );
});
