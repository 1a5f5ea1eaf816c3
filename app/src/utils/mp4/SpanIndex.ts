import type { Span } from '@shiftreel/core';

/** Answers range queries on disjoint spans by binary search. */
export class SpanIndex {
  private readonly sortedSpans: Span[];

  constructor(spans: Span[]) {
    this.sortedSpans = spans.filter(({ start, end }) => end > start).sort((a, b) => a.start - b.start);
  }

  overlapsSpan({ start, end }: Span): boolean {
    const candidate = this.findLastStartingBefore(end);
    return candidate !== undefined && candidate.end > start;
  }

  private findLastStartingBefore(offset: number): Span | undefined {
    let lowIndex = 0;
    let highIndex = this.sortedSpans.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      const middleSpan = this.sortedSpans[middleIndex];
      if (middleSpan && middleSpan.start < offset) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return this.sortedSpans[lowIndex - 1];
  }
}
