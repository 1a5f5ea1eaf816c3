/** The picture as it is watched, after rotation. */
export interface Resolution {
  width: number;
  height: number;
}

export const FULL_HD_SHORT_SIDE = 1080;
const HD_SHORT_SIDE = 720;
const FULL_HD_BELOW_BITRATE = 4_000_000;
const HD_BELOW_BITRATE = 1_500_000;

/** Keeps the aspect ratio and never enlarges. H.264 needs even sides. */
export function scaleResolution({ width, height }: Resolution, factor: number): Resolution {
  const scaleSide = (side: number): number => {
    const nearestEven = 2 * Math.round((side * factor) / 2);
    return Math.max(2, Math.min(nearestEven, side - (side % 2)));
  };
  return { width: scaleSide(width), height: scaleSide(height) };
}

export function limitShortSide(source: Resolution, shortSide: number): Resolution {
  return scaleResolution(source, shortSide / Math.min(source.width, source.height));
}

export function resolutionFor(videoBitrate: number, source: Resolution): Resolution {
  if (videoBitrate < HD_BELOW_BITRATE) return limitShortSide(source, HD_SHORT_SIDE);
  if (videoBitrate < FULL_HD_BELOW_BITRATE) return limitShortSide(source, FULL_HD_SHORT_SIDE);
  return scaleResolution(source, 1);
}

export function formatResolution({ width, height }: Resolution): string {
  return `${width} × ${height}`;
}
