import { type Element, ELEMENT, elementsIn, type ReadableFile } from '@shiftreel/core';

/** Returns the children of a Matroska `segment` that precede its first cluster. */
export async function readHeaderElements(file: ReadableFile, segment: Element): Promise<Element[]> {
  const headerElements: Element[] = [];
  for await (const element of elementsIn(file, segment.body)) {
    if (element.id === ELEMENT.cluster) break;
    headerElements.push(element);
  }
  return headerElements;
}
