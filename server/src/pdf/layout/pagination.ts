/** A full-width strip of a page that is never split, usually one line of text. */
export interface Block {
  height: number;
  /** Omitted at the top of a page. */
  spaceBefore?: number;
  keepWithNext?: boolean;
  /** Repeated above this block if it starts a page, such as a table's header. */
  continuationHeader?: Block[];
  draw?: (top: number) => void;
}

export type Page = { block: Block; top: number }[];

function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + (block.spaceBefore ?? 0) + block.height, 0);
}

/** Splits `blocks` wherever a page break is allowed. */
function groupKeptBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.keepWithNext) {
      lastGroup.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

function getPageBottom(page: Page): number {
  const last = page.at(-1);
  return last ? last.top + last.block.height : 0;
}

function appendBlocks(page: Page, blocks: Block[]): Page {
  for (const block of blocks) {
    const top = page.length === 0 ? 0 : getPageBottom(page) + (block.spaceBefore ?? 0);
    page.push({ block, top });
  }
  return page;
}

function prependContinuationHeader(group: Block[]): Block[] {
  return [...(group[0]?.continuationHeader ?? []), ...group];
}

/** Fills pages of `pageHeight`. Kept blocks are separated only if no page could hold them. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Page[] {
  const groups = groupKeptBlocks(blocks).flatMap(group =>
    sumHeights(prependContinuationHeader(group)) > pageHeight
      ? group.map(block => [block])
      : [group],
  );
  const pages: Page[] = [];
  for (const group of groups) {
    const page = pages.at(-1);
    if (page && getPageBottom(page) + sumHeights(group) <= pageHeight) {
      appendBlocks(page, group);
    } else {
      pages.push(appendBlocks([], prependContinuationHeader(group)));
    }
  }
  return pages;
}
