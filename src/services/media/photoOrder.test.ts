import { buildPhoto } from '../../../test/helpers/rowBuilders';
import { groupPhotosForGrid } from './photoOrder';

it('groups photos by local day when none has an area', () => {
  const groups = groupPhotosForGrid([
    buildPhoto({ photoNumber: 2, takenAt: new Date(2026, 2, 11, 0, 5).toISOString() }),
    buildPhoto({ photoNumber: 1, takenAt: new Date(2026, 2, 10, 23, 55).toISOString() }),
  ]);

  expect(groups.map(group => group.value)).toEqual(['2026-03-10', '2026-03-11']);
});

it('puts an imported photo under the day of its import', () => {
  const createdAt = new Date(2026, 2, 12, 9).toISOString();

  const groups = groupPhotosForGrid([buildPhoto({ takenAt: null, createdAt })]);

  expect(groups).toMatchObject([{ groupedBy: 'day', value: '2026-03-12' }]);
});

it('groups every photo by area once one has an area', () => {
  const groups = groupPhotosForGrid([
    buildPhoto({ photoNumber: 1, areaLabel: 'Kitchen' }),
    buildPhoto({ photoNumber: 2, areaLabel: '' }),
  ]);

  expect(groups.map(group => group.value)).toEqual(['', 'Kitchen']);
});

it('omits deleted photos', () => {
  expect(groupPhotosForGrid([buildPhoto({ deletedAt: '2026-03-11T09:00:00.000Z' })])).toEqual([]);
});
