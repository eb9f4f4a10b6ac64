import { buildComponent, buildDiagramContent } from '../../../test/diagramFactories';
import { drawDiagram } from './drawing';
import { layOutDiagram } from './layout';

test.each([
  [1, ['Horn', '1 · Feed', '2']],
  [0.2, ['Horn']],
  [0.1, []],
])('the text drawn at zoom %d is %j', (zoom, expectedTexts) => {
  const content = buildDiagramContent({ components: [buildComponent('Horn', 0, 0, { pinLabels: ['Feed'] })] });
  expect(drawDiagram(layOutDiagram(content), {}, zoom).flatMap((shape) => shape.text ?? [])).toEqual(expectedTexts);
});

test('a later component covers the text of an earlier one', () => {
  const keys = drawDiagram(layOutDiagram(buildDiagramContent()), {}, 1).map((shape) => shape.key);
  expect(keys.indexOf('Horn')).toBeGreaterThan(keys.indexOf('Battery-title'));
});
