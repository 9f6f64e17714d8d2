import { randomUUID } from 'node:crypto';
import { formatCaptureFileName, parseCaptureFileName } from './captureFile';

const METADATA = {
  id: randomUUID(),
  caseId: randomUUID(),
  takenAt: '2027-01-08T09:15:30.123Z',
  lat: -33.868819734567894,
  lng: -151.20929553456782,
  accuracyM: 14.246000289916992,
  areaLabel: '',
};

it.each([
  ['coordinates at full precision', {}],
  ['no coordinates', { lat: null, lng: null, accuracyM: null }],
  ['coordinates at and near zero', { lat: 0, lng: -1e-7 }],
  ['an accented area', { areaLabel: 'Chambre d’amis, côté rue' }],
  ['an area with separators', { areaLabel: '../flat_20 100%.jpg' }],
])('parses the name of a capture with %s', (_description, overrides) => {
  const metadata = { ...METADATA, ...overrides };

  expect(parseCaptureFileName(formatCaptureFileName(metadata))).toEqual(metadata);
});

it('omits an area that is too long for a file name', () => {
  const fileName = formatCaptureFileName({ ...METADATA, areaLabel: 'é'.repeat(120) });

  expect(parseCaptureFileName(fileName)).toEqual(METADATA);
});

it('does not parse the name of an upload', () => {
  expect(parseCaptureFileName(`document_${METADATA.caseId}_${METADATA.id}.jpg`)).toBeNull();
});
