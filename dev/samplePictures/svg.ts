// Drawing primitives. A picture is 1200 by 800 units, with the origin at its centre.

export function drawCircle(x: number, y: number, radius: number, fill: string, attributes = ''): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${attributes}/>`;
}

export function drawRing(radius: number, width: number, stroke: string, attributes = ''): string {
  return drawCircle(0, 0, radius, 'none', `stroke="${stroke}" stroke-width="${width}" ${attributes}`);
}

export function drawRect(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawShape(path: string, fill: string, attributes = ''): string {
  return `<path d="${path}" fill="${fill}" ${attributes}/>`;
}

export function drawLine(path: string, stroke: string, width: number): string {
  return drawShape(
    path,
    'none',
    `stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`,
  );
}

export function drawText(x: number, y: number, size: number, fill: string, text: string | number): string {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" font-family="sans-serif" font-weight="700" text-anchor="middle">${text}</text>`;
}

export function groupElements(attributes: string, ...elements: string[]): string {
  return `<g ${attributes}>${elements.join('')}</g>`;
}

export function transformElements(transform: string, ...elements: string[]): string {
  return groupElements(`transform="${transform}"`, ...elements);
}

export function repeatElement(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawElement(index)).join('');
}

export function repeatAroundOrigin(count: number, element: string): string {
  return repeatElement(count, (index) => transformElements(`rotate(${(360 * index) / count})`, element));
}

function defineGradient(id: string, direction: 'vertical' | 'diagonal', colors: string[]): string {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" x2="${direction === 'diagonal' ? 1 : 0}" y2="1">${stops.join('')}</linearGradient>`;
}

/** A filter that covers a shape with patches of the colour `red`, `green`, `blue`, each from 0 to 1. */
function definePatchFilter(id: string, frequency: string, [red, green, blue]: number[], alphaRow: string): string {
  return `<filter id="${id}" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="7"/>
    <feColorMatrix values="0 0 0 0 ${red} 0 0 0 0 ${green} 0 0 0 0 ${blue} ${alphaRow}"/>
    <feComposite in2="SourceGraphic" operator="atop"/>
  </filter>`;
}

const DEFINITIONS = [
  defineGradient('chrome', 'vertical', ['#8d97a1', '#ffffff', '#c3cbd3', '#59626c', '#aab3bc']),
  defineGradient('steel', 'diagonal', ['#f1f4f6', '#b4bcc4', '#dde2e6', '#8a939c', '#626a73']),
  defineGradient('recess', 'diagonal', ['#565e66', '#8f98a1', '#d5dadf']),
  defineGradient('iron', 'diagonal', ['#5d636b', '#383c42', '#202327']),
  defineGradient('brass', 'diagonal', ['#f0dc9c', '#c5a558', '#866a2c']),
  defineGradient('enamel', 'vertical', ['#55b4c0', '#2b8794', '#1a5d69']),
  defineGradient('gloss', 'vertical', ['#ffffff55', '#ffffff18', '#ffffff20', '#00000018', '#00000070']),
  defineGradient('glass', 'diagonal', ['#b9d6e2', '#557585', '#22343f']),
  defineGradient('sky', 'vertical', ['#5b9fd6', '#a9d0ea', '#f7ead2']),
  defineGradient('water', 'vertical', ['#8fc0d6', '#3d7fa3', '#1b4d70']),
  definePatchFilter('rust', '0.012 0.02', [0.42, 0.22, 0.11], '7 0 0 0 -3.5'),
  definePatchFilter('grime', '0.014', [0.22, 0.15, 0.09], '2.4 0 0 0 -0.7'),
  definePatchFilter('grain', '0.002 0.06', [0, 0, 0], '0.6 0 0 0 -0.18'),
  '<radialGradient id="vignette" r="0.75"><stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/></radialGradient>',
  '<filter id="shadow" x="-30%" y="-50%" width="160%" height="220%"><feDropShadow dx="10" dy="18" stdDeviation="14" flood-opacity="0.55"/></filter>',
  '<filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="9"/></filter>',
].join('');

export function createSvgDocument(picture: string): string {
  const vignette = drawRect(-600, -400, 1200, 800, 'url(#vignette)');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-600 -400 1200 800"><defs>${DEFINITIONS}</defs>${picture}${vignette}</svg>`;
}
