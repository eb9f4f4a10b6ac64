import { buildComponent, buildDiagramContent, buildNote, buildWire } from '../../test/diagramFactories';
import { renderDiagramSvg } from './diagramSvg';

test('markup in a label, pin name, wire label or note stays text', () => {
  const content = buildDiagramContent({
    components: [buildComponent('<b>', 0, 0, { pinLabels: ['<b>'] }), buildComponent('Horn', 224, 0)],
    wires: [buildWire('<b>', 1, 'Horn', 1, { label: '<b>' })],
    notes: [buildNote('<b>', 0, 192)],
  });
  expect(renderDiagramSvg(content).match(/&#60;b&#62;<\/text>/g)).toHaveLength(4);
});

test('the view box covers a diagram at negative coordinates', () => {
  const content = buildDiagramContent({ components: [buildComponent('Horn', -1600, -320)] });
  expect(renderDiagramSvg(content)).toContain('viewBox="-1616 -336 160 134"');
});

test('a white wire is drawn over a wider dark border', () => {
  const svg = renderDiagramSvg(
    buildDiagramContent({ wires: [buildWire('Battery', 1, 'Horn', 1, { color: '#FFFFFF' })] }),
  );
  const strokes = [...svg.matchAll(/d="M128 48L224 48"[^>]* stroke="(.+?)" stroke-width="(.+?)"/g)];
  expect(strokes.map(([, color, width]) => `${color} ${width}`)).toEqual(['#1A1A2E 5.6', '#FFFFFF 4']);
});
