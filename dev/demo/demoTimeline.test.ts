import { buildDemoTimeline } from './demoTimeline';

it.each([
  ['a Wednesday', '2026-03-11T00:00:00Z'],
  ['a Saturday', '2026-03-14T00:00:00Z'],
  ['the first Monday of summer time', '2026-03-30T00:00:00+01:00'],
])('has no step in the future at the start of %s', async (_description, currentTime) => {
  const steps = await buildDemoTimeline(new Map(), new Date(currentTime));

  expect(Date.parse(steps.at(-1).mutation.occurredAt)).toBeLessThan(Date.parse(currentTime));
});
