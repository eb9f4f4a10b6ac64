import { drawWheel } from './roundParts';
import { drawCircle, drawLine, drawRect, drawShape, drawText, groupElements, transformElements } from './svg';

/** The roof outline and the side windows of each body style. */
const CABINS = {
  sedan: {
    roof: 'M-205 -20L-128 -128Q-116 -142 -90 -144Q40 -152 150 -142Q176 -140 190 -124L282 -20Z',
    windows: 'M-178 -24L-114 -118Q-108 -126 -92 -127H38V-24ZM54 -24V-127H134Q148 -126 156 -114L204 -24Z',
  },
  fastback: {
    roof: 'M-205 -20L-122 -124Q-110 -138 -84 -140Q60 -152 170 -122Q330 -78 474 -12Z',
    windows: 'M-178 -24L-110 -114Q-104 -122 -88 -123H38V-24ZM50 -24V-123Q180 -112 262 -46Q274 -26 246 -24Z',
  },
  wagon: {
    roof: 'M-205 -20L-128 -128Q-116 -142 -90 -144H330Q362 -142 378 -124L476 -10Z',
    windows:
      'M-178 -24L-114 -118Q-108 -126 -92 -127H38V-24ZM54 -24V-127H186L204 -24ZM226 -24L206 -127H322Q338 -126 348 -114L412 -24Z',
  },
};

const CAR_BODY =
  'M-478 6Q-476 -12 -450 -15Q-320 -28 -200 -26H280Q400 -22 470 -12Q484 -8 484 10L478 92L356 116A92 92 0 1 0 176 122H-212A92 92 0 1 0 -392 116L-466 100Z';

interface CarOptions {
  bodyStyle: keyof typeof CABINS;
  color: string;
  condition: 'rusty' | 'stripped' | 'restored';
}

export function drawCar({ bodyStyle, color, condition }: CarOptions): string {
  const { roof, windows } = CABINS[bodyStyle];
  const wheel = groupElements(condition === 'rusty' ? 'filter="url(#grime)"' : '', drawWheel(color));
  const trim = [
    drawLine('M-462 10H470', '#e9edf0', 5),
    drawLine('M-206 114H170', '#c3cbd3', 7),
    drawRect(-500, 66, 96, 28, 'url(#chrome)', 12),
    drawRect(396, 64, 106, 28, 'url(#chrome)', 12),
    drawRect(-486, 2, 16, 50, '#fff3cf', 8),
    drawRect(472, 6, 15, 36, '#7c1010', 4),
    drawRect(-8, -10, 42, 9, 'url(#chrome)', 4),
    drawCircle(-150, -38, 12, 'url(#chrome)'),
  ].join('');
  return [
    groupElements('filter="url(#blur)"', drawRect(-490, 150, 980, 42, '#000000b0', 20)),
    drawRect(-410, 0, 790, 128, '#101113', 20),
    groupElements(
      condition === 'rusty' ? 'filter="url(#rust)"' : '',
      drawShape(roof, condition === 'restored' ? '#f5f1e8' : color),
      drawShape(CAR_BODY, color),
      condition === 'stripped' ? '' : trim,
    ),
    drawShape(CAR_BODY, 'url(#gloss)'),
    drawShape(
      windows,
      condition === 'stripped' ? '#23262b' : 'url(#glass)',
      'stroke="#cfd5da" stroke-width="5" stroke-linejoin="round"',
    ),
    drawShape('M-70 -27L-20 -121H10L-40 -27Z', '#ffffff22'),
    drawLine('M-186 -22Q-196 40 -182 104H40Q50 40 46 -22', '#00000060', 2.5),
    transformElements('translate(-302 102) scale(.31)', wheel),
    transformElements('translate(266 102) scale(.31)', wheel),
  ].join('');
}

export function drawBoat(): string {
  const hull = 'M-460 -20Q-100 -6 360 16L354 140H-290Q-400 90 -460 -20Z';
  return [
    groupElements('filter="url(#blur)"', drawShape('M-300 140H380L340 215H-360Z', '#e8f1f550')),
    drawRect(372, 20, 40, 130, 'url(#iron)', 10),
    drawRect(346, -70, 116, 100, 'url(#iron)', 28),
    drawRect(346, -26, 116, 12, '#e2622b'),
    drawRect(50, -52, 44, 80, '#e9d9bb', 16),
    drawRect(250, -30, 70, 60, '#e9d9bb', 16),
    drawShape(
      'M-190 -34L-116 -122H-30L30 -4Z',
      '#bfe0eeb0',
      'stroke="#e9edf0" stroke-width="8" stroke-linejoin="round"',
    ),
    drawShape('M-456 -22Q-300 -56 -170 -42Q0 -14 360 4V30H-400Z', '#fbf8f1'),
    drawShape(hull, '#f5f1e8'),
    drawShape('M-440 14Q-100 26 359 42L357 80Q-100 72 -410 54Z', '#1f5f9e'),
    drawLine('M-396 67Q-100 84 354 92', '#e2622b', 7),
    drawShape(hull, 'url(#gloss)'),
    drawLine('M-460 -20Q-100 -6 360 16', '#30343a', 8),
    transformElements('rotate(1.6)', drawText(220, 60, 25, '#ffffff', 'LAKE RUNNER')),
    drawLine('M-330 138q40 14 80 2t80 2t90 0t90 0t90 0t90 0t90 0t90 0t110 2', '#f2f9fc', 12),
  ].join('');
}
