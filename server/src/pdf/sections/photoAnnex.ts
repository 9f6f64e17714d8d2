import { groupPhotosByArea, type PhotoGroup } from '@jurat/domain/reports/photoGroups';
import { formatPhotoCitation } from '@jurat/domain/reports/reportFormats';
import type { SnapshotPhoto } from '@jurat/domain/reports/reportSnapshot';
import { addSpaceBefore, buildHeading, buildSubheading, keepTogether } from '../layout/blocks';
import { mapWithYield } from '../layout/mapWithYield';
import type { Block } from '../layout/pagination';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, TEXT_STYLES } from '../layout/styles';
import { buildCellLines, ROW_LINE_HEIGHT, type Cell } from '../layout/tables';
import { drawLine, type Column } from '../layout/textLines';
import type { PhotoImage, PhotoImages } from '../photoImages';
import { formatCoordinates, formatDateAndTime } from './formats';
import type { RenderContext } from './renderContext';

// A page holds three landscape photos or two portrait ones.
const FRAME: Column = { left: CONTENT_LEFT, width: 256, align: 'center' };
const MAX_FRAME_HEIGHT = 300;
const EMPTY_FRAME_HEIGHT = 104;
const CAPTION_OFFSET = FRAME.width + 16;
const CAPTION_COLUMN = {
  left: CONTENT_LEFT + CAPTION_OFFSET,
  width: CONTENT_WIDTH - CAPTION_OFFSET,
};

function formatPhotoTime(context: RenderContext, photo: SnapshotPhoto): string {
  const { taken, imported, unknownCaptureTime } = context.labels;
  if (photo.captureSource === 'gallery') {
    return `${imported(formatDateAndTime(context, photo.createdAt))}\n${unknownCaptureTime}`;
  }
  return photo.takenAt ? taken(formatDateAndTime(context, photo.takenAt)) : unknownCaptureTime;
}

function buildCaption(context: RenderContext, photo: SnapshotPhoto): Cell {
  return {
    strong: formatPhotoCitation([photo.photoNumber], context.snapshot.letterhead.language),
    text: photo.caption,
    detail: `${formatPhotoTime(context, photo)}\n${formatCoordinates(context, photo)}`,
  };
}

function getFrameHeight(image: PhotoImage | undefined): number {
  return image
    ? Math.min(MAX_FRAME_HEIGHT, (FRAME.width * image.height) / image.width)
    : EMPTY_FRAME_HEIGHT;
}

function drawFrame({ pdf, labels }: RenderContext, image: PhotoImage | undefined, top: number) {
  const height = getFrameHeight(image);
  pdf.rect(FRAME.left, top, FRAME.width, height).fill(COLORS.panel);
  if (image) {
    pdf.image(image.jpeg, FRAME.left, top, { fit: [FRAME.width, height], align: 'center' });
  } else {
    drawLine(pdf, { text: labels.notUploaded, style: TEXT_STYLES.detail }, FRAME, top + height / 2);
  }
}

/** The lines beside the frame stay with it. The rest of a longer caption can break across pages. */
function buildPhoto(context: RenderContext, photo: SnapshotPhoto, image?: PhotoImage): Block[] {
  const frameHeight = getFrameHeight(image);
  const lines = buildCellLines(context.pdf, [CAPTION_COLUMN], [buildCaption(context, photo)]);
  const adjacentLines = lines.slice(0, Math.ceil(frameHeight / ROW_LINE_HEIGHT));
  const frame = keepTogether([
    { height: 0, draw: top => drawFrame(context, image, top) },
    ...adjacentLines,
    { height: Math.max(0, frameHeight - adjacentLines.length * ROW_LINE_HEIGHT) },
  ]);
  return addSpaceBefore(8, [...frame, ...lines.slice(adjacentLines.length)]);
}

async function buildArea(
  context: RenderContext,
  { areaLabel, photos }: PhotoGroup<SnapshotPhoto>,
  images: PhotoImages,
): Promise<Block[]> {
  const { pdf, labels } = context;
  const continuationHeader = buildSubheading(pdf, areaLabel && labels.continued(areaLabel));
  const blockLists = await mapWithYield(photos, photo =>
    buildPhoto(context, photo, images.get(photo.id)),
  );
  return [
    ...buildSubheading(pdf, areaLabel),
    ...blockLists.flat().map(block => ({ ...block, continuationHeader })),
  ];
}

export async function buildPhotoAnnex(
  context: RenderContext,
  images: PhotoImages,
): Promise<Block[]> {
  const { pdf, snapshot, labels } = context;
  const areas: Block[][] = [];
  for (const group of groupPhotosByArea(snapshot.photos)) {
    areas.push(await buildArea(context, group, images));
  }
  return areas.length > 0 ? [...buildHeading(pdf, labels.photos), ...areas.flat()] : [];
}
