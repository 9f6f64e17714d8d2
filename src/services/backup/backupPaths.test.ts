import { getCaseDirectory, getDocumentFileName, getPhotoFileName } from './backupPaths';

it.each([
  ['Dégât des eaux, cœur d’îlot', 'media/2027-0012_degat-des-eaux-coeur-d-ilot'],
  ['../../Flat 2\\B:\n"rear"', 'media/2027-0012_flat-2-b-rear'],
  ['漏水 🏠', 'media/2027-0012'],
  ['a'.repeat(120), `media/2027-0012_${'a'.repeat(50)}`],
])('names the directory of the case %j', (title, expectedDirectory) => {
  expect(getCaseDirectory({ reference: '2027-0012', title }, 0)).toBe(expectedDirectory);
});

it('numbers a case that has no reference', () => {
  expect(getCaseDirectory({ reference: null, title: 'Leak' }, 4)).toBe('media/pending-005_leak');
});

it('names a photo by its number and caption', () => {
  expect(getPhotoFileName({ photoNumber: 3, caption: 'Rear wall' })).toBe(
    'photo-003_rear-wall.jpg',
  );
});

it("takes a document's extension from its type", () => {
  expect(getDocumentFileName({ label: 'Lease.exe', mimeType: 'application/pdf' }, 1)).toBe(
    'document-002_lease-exe.pdf',
  );
});
