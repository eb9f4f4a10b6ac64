export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, so that its longer side is at most `maxSidePx`. */
export function limitSize({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize({ width, height }: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}

/** Returns the greatest height among `sizes` when each is scaled to `width`. */
export function getTallestHeight(sizes: Size[], width: number): number {
  return Math.max(...sizes.map((size) => (width * size.height) / size.width));
}
