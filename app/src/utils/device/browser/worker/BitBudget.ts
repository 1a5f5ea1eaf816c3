import type { Section } from './planSections';

/** A section is not starved below this share of its due. A miss that large needs a smaller picture. */
const LEAST_SHARE = 0.5;
/** Nothing can make up for what the last section overspends, so this share of its bits is held back. */
const DRIFT_SHARE = 0.06;
const LAST_SECTION_SEC = 10;

const lengthOf = ({ startSec, endSec }: Section): number => endSec - startSec;

/**
 * Shares a video's bits among its sections, as the first pass of a two-pass encoder would, but for free: the
 * source's own sizes tell which sections are busy. What one overspends or leaves goes to those still to come.
 */
export class BitBudget {
  private readonly totalSec: number;
  private readonly totalSourceBytes: number;
  private bitsLeft: number;
  private dueLeft: number;
  private readonly granted = new Map<Section, number>();

  constructor(
    sections: readonly Section[],
    private readonly bitrate: number,
  ) {
    this.totalSec = sections.reduce((sum, section) => sum + lengthOf(section), 0);
    this.totalSourceBytes = sections.reduce((sum, section) => sum + section.sourceBytes, 0);
    this.dueLeft = bitrate * this.totalSec;
    this.bitsLeft = this.dueLeft - bitrate * DRIFT_SHARE * Math.min(this.totalSec, LAST_SECTION_SEC);
  }

  /** Gives the bitrate for a section that is about to be encoded. */
  grant(section: Section): number {
    const due = this.dueOf(section);
    const bits = due * Math.max(LEAST_SHARE, this.bitsLeft / this.dueLeft);
    this.dueLeft -= due;
    this.bitsLeft -= bits;
    this.granted.set(section, bits);
    return Math.floor(bits / lengthOf(section));
  }

  settle(section: Section, spentBytes: number): void {
    this.bitsLeft += (this.granted.get(section) ?? 0) - 8 * spentBytes;
  }

  /** Half by length and half by size, because a still picture shrinks less than a busy one. */
  private dueOf(section: Section): number {
    const secondsBySize = (this.totalSec * section.sourceBytes) / this.totalSourceBytes;
    return (this.bitrate * (lengthOf(section) + secondsBySize)) / 2;
  }
}
