import { paginateBlocks } from './pagination';

const PAGE_HEIGHT = 100;

function listHeightsByPage(blocks) {
  return paginateBlocks(blocks, PAGE_HEIGHT).map(page => page.map(({ block }) => block.height));
}

describe('paginateBlocks', () => {
  it('starts a page when the next block does not fit', () => {
    const blocks = [{ height: 60 }, { height: 40 }, { height: 1 }];

    expect(listHeightsByPage(blocks)).toEqual([[60, 40], [1]]);
  });

  it('moves a kept block to the page of the next one', () => {
    const blocks = [{ height: 80 }, { height: 10, keepWithNext: true }, { height: 20 }];

    expect(listHeightsByPage(blocks)).toEqual([[80], [10, 20]]);
  });

  it('separates kept blocks that no page could hold', () => {
    const blocks = [{ height: 70, keepWithNext: true }, { height: 60 }];

    expect(listHeightsByPage(blocks)).toEqual([[70], [60]]);
  });

  it('repeats a continuation header only at the top of a page', () => {
    const row = { height: 30, continuationHeader: [{ height: 5 }] };

    expect(listHeightsByPage([{ height: 50 }, row, row, row])).toEqual([
      [50, 30],
      [5, 30, 30],
    ]);
  });

  it('omits the space before the first block of a page', () => {
    const block = { height: 10, spaceBefore: 5 };

    const [page] = paginateBlocks([block, block], PAGE_HEIGHT);

    expect(page.map(({ top }) => top)).toEqual([0, 15]);
  });
});
