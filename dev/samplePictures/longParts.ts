import { drawCircle, drawLine, drawRect, drawShape, drawText, repeatElement, transformElements } from './svg';

const HOLE = '#15171a';

export function drawEngineBlock(): string {
  const drawBore = (index: number) =>
    transformElements(
      `translate(${index * 170 - 255})`,
      drawCircle(0, 0, 76, HOLE),
      drawCircle(5, 7, index % 3 ? 54 : 66, 'url(#recess)'),
    );
  return [
    drawShape('M-390 -150L-350 -190H350L390 -150V150L420 215H-420L-390 150Z', 'url(#enamel)'),
    drawRect(-366, -135, 732, 270, 'url(#steel)', 22),
    repeatElement(4, drawBore),
    repeatElement(
      5,
      (index) => drawCircle(index * 170 - 340, -100, 11, HOLE) + drawCircle(index * 170 - 340, 100, 11, HOLE),
    ),
    repeatElement(3, (index) => drawCircle(index * 220 - 220, 176, 24, 'url(#brass)')),
  ].join('');
}

export function drawCylinderHead(): string {
  const drawChamber = (index: number) =>
    transformElements(
      `translate(${index * 176 - 264})`,
      drawRect(-42, -166, 84, 34, HOLE, 10),
      drawShape('M-78 0A78 78 0 0 1 78 0Q78 62 0 62T-78 0Z', 'url(#iron)'),
      drawCircle(-32, -6, 37, 'url(#steel)'),
      drawCircle(39, -6, 29, 'url(#brass)'),
      drawCircle(8, 42, 9, HOLE),
    );
  return transformElements(
    'rotate(-10)',
    drawRect(-370, -180, 740, 330, 'url(#enamel)', 26),
    drawRect(-385, -120, 770, 240, 'url(#steel)', 22),
    repeatElement(4, drawChamber),
    repeatElement(
      5,
      (index) => drawCircle(index * 176 - 352, -86, 12, HOLE) + drawCircle(index * 176 - 352, 86, 12, HOLE),
    ),
  );
}

export function drawCamshaft(): string {
  const drawSection = (index: number) =>
    index % 4 === 0
      ? drawRect(index * 48 - 404, -58, 42, 116, 'url(#chrome)', 6)
      : drawRect(index * 48 - 396, -50 + 16 * Math.sin(index * 2.2), 26, 100, 'url(#chrome)', 10);
  return transformElements(
    'rotate(-22)',
    drawRect(-450, -28, 880, 56, 'url(#iron)', 8),
    repeatElement(17, drawSection),
  );
}

export function drawCarburettor(): string {
  const drawBarrel = (index: number) =>
    transformElements(
      `translate(${index % 2 ? 62 : -62} ${index < 2 ? -60 : 60})`,
      drawCircle(0, 0, 54, HOLE),
      drawRect(-54, -5, 108, 10, 'url(#brass)'),
      drawCircle(0, 0, 21, 'url(#steel)'),
      drawCircle(0, 0, 12, HOLE),
    );
  return transformElements(
    'rotate(-8)',
    drawRect(-190, -215, 380, 430, 'url(#steel)', 36),
    repeatElement(4, (index) => drawCircle(index % 2 ? 156 : -156, index < 2 ? -184 : 184, 14, HOLE)),
    drawLine('M-250 130V240H250V130M250 240H380', '#c9d0d6', 16),
    drawRect(-310, -140, 620, 280, 'url(#brass)', 34),
    drawLine('M-205 -138V138M205 -138V138', '#2f5f9e', 8),
    repeatElement(6, (index) => drawCircle(index % 2 ? 258 : -258, Math.floor(index / 2) * 92 - 92, 17, 'url(#steel)')),
    drawCircle(0, 0, 180, 'url(#chrome)'),
    drawCircle(0, 0, 164, 'url(#brass)'),
    repeatElement(4, drawBarrel),
  );
}

export function drawExhaustHeader(): string {
  const drawPipe = (index: number) => {
    const path = `M${150 - index * 150} -170C${150 - index * 150} ${40 + index * 50} ${120 - index * 80} ${90 + index * 28} 250 ${100 + index * 24}`;
    return (
      drawLine(path, '#4d555e', 62) +
      drawLine(path, '#b4bcc4', 50) +
      transformElements('translate(4 -8)', drawLine(path, '#f4f6f8', 12))
    );
  };
  return [
    repeatElement(4, drawPipe),
    drawRect(-370, -212, 590, 46, 'url(#chrome)', 12),
    drawShape('M230 62L350 92H400V180H350L230 210Z', 'url(#chrome)'),
    drawRect(392, 62, 22, 148, 'url(#steel)', 8),
  ].join('');
}

export function drawRadiator(): string {
  return [
    drawRect(-30, -256, 60, 50, 'url(#brass)'),
    drawRect(-50, -268, 100, 22, 'url(#chrome)', 8),
    drawRect(-330, -160, 660, 330, 'url(#iron)', 10),
    drawRect(-290, -160, 580, 330, HOLE),
    repeatElement(41, (index) => drawRect(-284 + index * 14, -160, 7, 330, '#aab2ba')),
    repeatElement(32, (index) => drawRect(-290, -154 + index * 10, 580, 2, '#dde2e670')),
    drawRect(-304, -222, 608, 76, 'url(#chrome)', 26),
    drawRect(-304, 160, 608, 66, 'url(#chrome)', 24),
    drawCircle(-210, -184, 24, HOLE),
    drawCircle(210, 193, 22, HOLE),
  ].join('');
}

export function drawCoilSpring(): string {
  const drawFrontTurn = (index: number) => {
    const path = `M${index * 84 - 315} -130q44 110 42 260`;
    return drawLine(path, '#c62f26', 30) + transformElements('translate(-4 -2)', drawLine(path, '#f58a7c', 6));
  };
  return transformElements(
    'rotate(-18)',
    repeatElement(7, (index) => drawLine(`M${index * 84 - 273} 130q-2 -150 42 -260`, '#741913', 28)),
    repeatElement(8, drawFrontTurn),
  );
}

export function drawShockAbsorber(): string {
  const drawEye = (x: number) =>
    drawCircle(x, 0, 50, 'url(#steel)') + drawCircle(x, 0, 36, HOLE) + drawCircle(x, 0, 16, 'url(#recess)');
  return transformElements(
    'rotate(-24)',
    drawRect(-360, -16, 720, 32, 'url(#chrome)'),
    drawRect(-310, -54, 420, 108, '#eab522', 22),
    drawRect(-190, -54, 150, 108, '#2456a6'),
    drawRect(-310, -54, 420, 108, 'url(#gloss)', 22),
    drawRect(100, -44, 30, 88, 'url(#iron)', 6),
    drawEye(-375),
    drawEye(375),
  );
}

export function drawBattery(): string {
  return [
    drawRect(-226, -212, 48, 60, 'url(#steel)', 8),
    drawRect(178, -212, 48, 60, 'url(#steel)', 8),
    repeatElement(6, (index) => drawRect(index * 52 - 150, -184, 40, 34, '#d1382c', 6)),
    drawRect(-265, -120, 530, 330, 'url(#iron)', 16),
    drawRect(-280, -160, 560, 66, '#1d1f23', 12),
    drawText(-202, -108, 54, '#f0594b', '+'),
    drawText(202, -108, 54, '#dde2e6', '−'),
    drawRect(-210, -40, 420, 190, '#f4ead2', 10),
    drawRect(-210, 84, 420, 46, '#b3261e'),
    drawText(0, 54, 80, HOLE, '12 VOLT'),
    drawText(0, 117, 28, '#f4ead2', 'HEAVY DUTY'),
  ].join('');
}

export function drawDriveshaft(): string {
  const yoke =
    drawShape('M280 -48Q310 -78 400 -74V-36H350Q322 0 350 36H400V74Q310 78 280 48Z', 'url(#steel)') +
    drawRect(362, -60, 26, 120, 'url(#brass)', 6) +
    drawCircle(375, 0, 24, 'url(#chrome)');
  return transformElements(
    'rotate(-28)',
    drawRect(-290, -48, 580, 96, 'url(#chrome)', 6),
    yoke,
    transformElements('scale(-1 1)', yoke),
  );
}
