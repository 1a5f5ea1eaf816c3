import { findSegment, outerBoxes } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankLocationBoxes } from './blankLocationBoxes';
import { blankLocationTags } from './blankLocationTags';

/**
 * Blanks the place of recording in an MP4, MOV, WebM or Matroska file. No byte moves, so picture and sound
 * stay as they are, and a run that was cut off can be repeated.
 */
export async function removeLocation(file: OpenFile): Promise<void> {
  const segment = await findSegment(file);
  if (segment) await blankLocationTags(file, segment);
  else await blankLocationBoxes(file, outerBoxes(file));
}
