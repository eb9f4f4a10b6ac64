import { create as createQrCode } from 'qrcode';

const QUIET_ZONE_MODULES = 4;

/** Returns the dark modules as an SVG path, in a square of `moduleCount` units that includes the quiet zone. */
export function drawQrCode(payload: string): { path: string; moduleCount: number } {
  const { size, data } = createQrCode(payload).modules;
  let path = '';
  for (let row = 0; row < size; row++) {
    const rowBits = data.subarray(row * size, (row + 1) * size).join('');
    // Each horizontal run of dark modules is one rectangle.
    for (const run of rowBits.matchAll(/1+/g)) {
      const x = QUIET_ZONE_MODULES + run.index;
      path += `M${x} ${QUIET_ZONE_MODULES + row}h${run[0].length}v1H${x}z`;
    }
  }
  return { path, moduleCount: size + 2 * QUIET_ZONE_MODULES };
}
