import { buildSystemPrompt } from './prompts';

it.each([
  ['draft', 'finding', 'en', '# Attendance\n# Findings'],
  ['restructure', 'service', 'fr', '# Destinataire\n# Diligences'],
] as const)(
  'lists the headings to %s a %s report in %s',
  (action, caseType, language, expected) => {
    expect(buildSystemPrompt(action, caseType, language)).toContain(expected);
  },
);

it('lists no headings for a rephrasing', () => {
  expect(buildSystemPrompt('rephrase', 'finding', 'en')).not.toContain('# Findings');
});

it("asks for the firm's language", () => {
  expect(buildSystemPrompt('rephrase', 'finding', 'fr')).toContain('Write in French');
});
