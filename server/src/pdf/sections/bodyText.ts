import { parseReportBody, type BodyBlock } from '@jurat/domain/reports/reportBody';
import {
  addSpaceBefore,
  buildBodyParagraph,
  buildHeading,
  buildParagraph,
  buildSubheading,
  keepLastWithNext,
} from '../layout/blocks';
import { mapWithYield } from '../layout/mapWithYield';
import type { Block } from '../layout/pagination';
import { CONTENT_LEFT, CONTENT_WIDTH, TEXT_STYLES } from '../layout/styles';
import type { PdfDocument } from '../layout/textLines';
import type { RenderContext } from './renderContext';

const LIST_INDENT = 14;
const LIST_COLUMN = { left: CONTENT_LEFT + LIST_INDENT, width: CONTENT_WIDTH - LIST_INDENT };

async function buildListItem(pdf: PdfDocument, text: string): Promise<Block[]> {
  const [dash] = buildParagraph(pdf, '–', TEXT_STYLES.body);
  // With no height of its own, the dash is drawn beside the first line.
  return [
    { ...dash, height: 0, keepWithNext: true },
    ...(await buildBodyParagraph(pdf, text, LIST_COLUMN)),
  ];
}

async function buildBodyBlock(pdf: PdfDocument, { kind, text }: BodyBlock): Promise<Block[]> {
  switch (kind) {
    case 'heading':
      return buildHeading(pdf, text);
    case 'subheading':
      return buildSubheading(pdf, text);
    case 'listItem':
      return addSpaceBefore(3, await buildListItem(pdf, text));
    case 'paragraph':
      return addSpaceBefore(6, await buildBodyParagraph(pdf, text));
  }
}

export async function buildBodyText({ pdf, snapshot }: RenderContext): Promise<Block[]> {
  const bodyBlocks = parseReportBody(snapshot.body);
  const blockLists = await mapWithYield(bodyBlocks, async (bodyBlock, index) => {
    const blocks = await buildBodyBlock(pdf, bodyBlock);
    const introducesList =
      bodyBlock.kind === 'paragraph' && bodyBlocks[index + 1]?.kind === 'listItem';
    return introducesList ? keepLastWithNext(blocks) : blocks;
  });
  return blockLists.flat();
}
