import { outerBoxes } from './boxes.ts';
import { elementsIn, findLastCluster, findSegment } from './elements.ts';
import type { ReadableFile } from './spans.ts';

/** Some cameras append data of their own, which can pass for a box that is cut short. Only these count. */
const ESSENTIAL_BOXES = ['moov', 'moof', 'mdat'];

/** Whether an MP4, MOV, WebM or Matroska file ends before its own structure says it does. */
export async function isTruncated(file: ReadableFile): Promise<boolean> {
  const segment = await findSegment(file);
  if (segment) return segment.openEnded ? endsMidFrame(file) : segment.cutShort;

  let hasIndex = false;
  let hasMedia = false;
  for await (const { type, cutShort } of outerBoxes(file)) {
    if (cutShort && ESSENTIAL_BOXES.includes(type)) return true;
    if (type === 'moov') hasIndex = true;
    if (type === 'moof') hasMedia = false;
    if (type === 'mdat') hasMedia = true;
  }
  return hasIndex && !hasMedia;
}

/** A live recording states no length, so only its last frames can tell. */
async function endsMidFrame(file: ReadableFile): Promise<boolean> {
  const cluster = await findLastCluster(file);
  if (!cluster?.openEnded) return cluster?.cutShort ?? false;
  for await (const { cutShort } of elementsIn(file, cluster.body)) {
    if (cutShort) return true;
  }
  return false;
}
