import {
  drawCircle,
  drawLine,
  drawRect,
  drawRing,
  drawShape,
  drawText,
  repeatAroundOrigin,
  repeatElement,
  transformElements,
} from './svg';

const HOLE = '#15171a';

function drawNut(radius: number): string {
  return (
    repeatAroundOrigin(3, drawRect(-radius / 2, -radius * 0.866, radius, radius * 1.732, '#cfd5da')) +
    drawCircle(0, 0, radius / 2, 'url(#iron)')
  );
}

export function drawAlternator(): string {
  const winding =
    drawRect(-22, -178, 44, 46, HOLE, 9) +
    repeatElement(4, (index) => drawRect(-16 + index * 9, -172, 6, 34, '#cf7a3c', 3));
  return transformElements(
    'rotate(52)',
    drawShape(
      'M-95 -165L-42 -272A46 46 0 0 1 42 -272L95 -165ZM-110 155L-50 280A54 54 0 0 0 50 280L110 155Z',
      'url(#steel)',
    ),
    drawCircle(0, -254, 19, HOLE),
    drawCircle(0, 258, 24, HOLE),
    drawRect(-240, -12, 60, 24, 'url(#brass)', 4),
    drawRect(-216, -24, 30, 48, '#b3261e', 6),
    drawCircle(0, 0, 200, 'url(#steel)'),
    drawRing(190, 3, '#00000030'),
    repeatAroundOrigin(14, winding),
    drawCircle(0, 0, 122, 'url(#iron)'),
    repeatAroundOrigin(12, drawShape('M-8 -76L-2 -136L42 -128L20 -72Z', 'url(#brass)')),
    drawCircle(0, 0, 88, HOLE),
    drawRing(78, 12, 'url(#steel)'),
    drawCircle(0, 0, 62, 'url(#recess)'),
    drawNut(30),
  );
}

export function drawStator(): string {
  const coil = repeatElement(6, (index) =>
    drawRect(-27 + index * 9, -196, 8, 84, index % 2 ? '#e39455' : '#b8632b', 4),
  );
  return [
    drawLine('M170 60Q290 70 340 170M180 20Q320 10 380 110M180 -20Q330 -50 400 40', '#d98547', 9),
    drawRing(176, 84, 'url(#iron)'),
    drawRing(216, 8, 'url(#steel)'),
    repeatAroundOrigin(12, coil),
  ].join('');
}

export function drawFlywheel(): string {
  return [
    repeatAroundOrigin(84, drawShape('M-7 -244L-3 -262H3L7 -244Z', '#aab2ba')),
    drawCircle(0, 0, 247, 'url(#iron)'),
    drawCircle(0, 0, 228, 'url(#steel)'),
    repeatElement(12, (index) => drawRing(112 + index * 7, 1, '#00000020')),
    repeatAroundOrigin(6, drawCircle(0, 210, 8, HOLE)),
    drawCircle(0, 0, 102, 'url(#recess)'),
    repeatAroundOrigin(6, drawCircle(66, 0, 12, HOLE)),
    drawCircle(0, 0, 32, HOLE),
  ].join('');
}

export function drawClutch(): string {
  const spring =
    drawRect(-36, -112, 72, 38, HOLE, 8) +
    repeatElement(6, (index) => drawRect(-31 + index * 11, -109, 7, 32, '#d1382c', 3));
  return [
    drawCircle(0, 0, 245, '#6f6252'),
    repeatAroundOrigin(16, drawLine('M0 165V243', '#3a3229', 4) + drawCircle(40, 200, 8, 'url(#brass)')),
    drawCircle(0, 0, 162, 'url(#iron)'),
    drawCircle(0, 0, 136, 'url(#steel)'),
    repeatAroundOrigin(6, spring),
    drawCircle(0, 0, 50, 'url(#recess)'),
    repeatAroundOrigin(5, drawRect(-5, -31, 10, 62, HOLE)),
    drawCircle(0, 0, 24, HOLE),
  ].join('');
}

export function drawBrakeRotor(): string {
  return [
    drawCircle(8, 10, 245, 'url(#iron)'),
    drawCircle(0, 0, 245, 'url(#steel)'),
    repeatElement(14, (index) => drawRing(144 + index * 7, 1, '#00000020')),
    repeatAroundOrigin(
      12,
      repeatElement(3, (index) => drawCircle(index * 15, 162 + index * 28, 7, HOLE)),
    ),
    drawCircle(0, 0, 132, HOLE),
    drawCircle(0, 0, 120, 'url(#iron)'),
    repeatAroundOrigin(5, drawCircle(0, -84, 14, 'url(#brass)')),
    drawCircle(0, 0, 50, 'url(#steel)'),
    drawCircle(0, 0, 36, HOLE),
  ].join('');
}

export function drawWheel(rimColor: string): string {
  return [
    drawCircle(0, 0, 250, '#17181b'),
    drawRing(222, 5, '#2c2e33'),
    drawRing(184, 20, '#ece8df'),
    drawCircle(0, 0, 158, 'url(#steel)'),
    drawCircle(0, 0, 138, rimColor),
    repeatAroundOrigin(8, drawRect(-22, -126, 44, 16, HOLE, 8)),
    drawCircle(0, 0, 92, 'url(#chrome)'),
    drawCircle(0, 0, 34, 'url(#recess)'),
  ].join('');
}

export function drawHeadlight(): string {
  const drawFlute = (index: number) => {
    const offset = -168 + index * 24;
    const length = Math.sqrt(186 ** 2 - offset ** 2);
    return drawLine(`M${offset} ${-length}V${length}`, '#ffffff90', 5);
  };
  return [
    drawCircle(0, 0, 235, 'url(#chrome)'),
    drawCircle(0, 0, 200, HOLE),
    drawCircle(0, 0, 192, 'url(#recess)'),
    drawCircle(0, 0, 192, '#d8ecf870'),
    drawCircle(0, 0, 56, '#fff6d5', 'filter="url(#blur)"'),
    repeatElement(15, drawFlute),
    drawLine('M-172 -70H172M-172 70H172', '#ffffff90', 4),
    repeatAroundOrigin(3, drawCircle(0, 218, 7, HOLE)),
  ].join('');
}

export function drawSteeringWheel(): string {
  const spoke =
    drawShape('M-40 30L-24 228H24L40 30Z', 'url(#steel)') +
    repeatElement(3, (index) => drawCircle(0, 100 + index * 42, 15 - index * 2, HOLE));
  return [
    repeatAroundOrigin(3, spoke),
    drawRing(236, 38, '#8a4a22'),
    drawRing(241, 9, '#c98a52'),
    drawCircle(0, 0, 68, 'url(#chrome)'),
    drawCircle(0, 0, 50, '#8f1d1d'),
    drawText(0, 20, 56, '#f4ead2', 'R'),
  ].join('');
}

export function drawGaugeCluster(): string {
  const drawGauge = (label: string, needleAngle: number) =>
    [
      drawCircle(0, 0, 150, 'url(#chrome)'),
      drawCircle(0, 0, 134, HOLE),
      repeatElement(25, (index) =>
        transformElements(`rotate(${index * 10 - 120})`, drawRect(-2, -124, 4, index % 4 ? 12 : 28, '#f4ead2')),
      ),
      drawText(0, 88, 28, '#f4ead2', label),
      transformElements(`rotate(${needleAngle})`, drawShape('M-7 22L0 -112L7 22Z', '#f4602a')),
      drawCircle(0, 0, 17, 'url(#steel)'),
    ].join('');
  return [
    drawRect(-400, -180, 800, 360, 'url(#chrome)', 70),
    drawRect(-386, -166, 772, 332, 'url(#iron)', 58),
    drawGauge('MPH', -120),
    transformElements('translate(-264) scale(.64)', drawGauge('FUEL', -50)),
    transformElements('translate(264) scale(.64)', drawGauge('TEMP', -90)),
  ].join('');
}

export function drawUniversalJoint(): string {
  const arm =
    drawRect(40, -46, 120, 92, 'url(#iron)') +
    drawRect(132, -58, 24, 116, '#2f5f9e', 6) +
    drawRect(152, -66, 104, 132, 'url(#chrome)', 14);
  return transformElements('rotate(32)', repeatAroundOrigin(4, arm), drawCircle(0, 0, 92, 'url(#iron)'), drawNut(26));
}

export function drawPropeller(): string {
  return [
    repeatAroundOrigin(3, drawShape('M-40 -50C-150 -130 -110 -270 10 -265C140 -255 130 -120 40 -45Z', 'url(#steel)')),
    drawCircle(0, 0, 78, 'url(#chrome)'),
    drawCircle(0, 0, 60, HOLE),
    repeatAroundOrigin(3, drawRect(-6, 0, 12, 62, '#aab2ba')),
    drawNut(34),
  ].join('');
}

export function drawPulleyClearance(): string {
  return [
    transformElements('translate(-330 -20) scale(1.25)', drawAlternator()),
    drawShape('M230 -420Q50 0 230 420H620V-420Z', 'url(#iron)'),
    drawLine('M230 -420Q50 0 230 420', '#7b838c', 14),
    drawRect(-80, -40, 560, 96, '#f3cf45', 4),
    repeatElement(28, (index) => drawRect(-80 + index * 20, -40, 3, index % 5 ? 22 : 40, HOLE)),
    repeatElement(2, (index) => drawText(121 + index * 200, 38, 32, HOLE, 10 + index * 10)),
  ].join('');
}
