import type { OpenFile } from '../device/Files';
import { outerBoxes } from './boxes';
import { findSegment } from './elements';

/** Some cameras append data of their own, which can pass for a box that is cut short. Only these count. */
const ESSENTIAL_BOXES = ['moov', 'moof', 'mdat'];

/** Whether an MP4, MOV, WebM or Matroska file ends before its own structure says it does. */
export async function isTruncated(file: OpenFile): Promise<boolean> {
  const segment = await findSegment(file);
  if (segment) return segment.cutShort;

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
