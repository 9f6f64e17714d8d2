import { buildPhoto, CREATED_AT, MEMBER_ID } from '../../../test/helpers/rowBuilders';
import { getInitialArea, listRecentAreas } from './photoAreas';

const CREATED_AT_MS = Date.parse(CREATED_AT);
const KITCHEN_PHOTO = buildPhoto({
  areaLabel: 'Kitchen',
  authorId: MEMBER_ID,
  createdAt: CREATED_AT,
});

it('lists each area once, most recently used first', () => {
  const areas = listRecentAreas([
    buildPhoto({ photoNumber: 1, areaLabel: 'kitchen' }),
    buildPhoto({ photoNumber: 2, areaLabel: 'Hall' }),
    buildPhoto({ photoNumber: 3, areaLabel: 'Kitchen' }),
    buildPhoto({ photoNumber: 4, areaLabel: '' }),
  ]);

  expect(areas).toEqual(['Kitchen', 'Hall']);
});

it('resumes the area of a photo taken five minutes ago', () => {
  expect(getInitialArea([KITCHEN_PHOTO], MEMBER_ID, CREATED_AT_MS + 300_000)).toBe('Kitchen');
});

it('does not resume the area of a photo taken an hour ago', () => {
  expect(getInitialArea([KITCHEN_PHOTO], MEMBER_ID, CREATED_AT_MS + 3_600_000)).toBe('');
});

it('does not resume the area of another member', () => {
  expect(getInitialArea([KITCHEN_PHOTO], 'other-member-id', CREATED_AT_MS)).toBe('');
});
