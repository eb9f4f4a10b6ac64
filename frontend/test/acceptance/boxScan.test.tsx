import { screen, waitFor } from '@testing-library/react-native';
import decodeQrCode from 'jsqr';

import { insertBox, insertPart, insertProject } from '../factories';
import { scanQrCode } from '../fakes/FakeQrScanner';
import { openProject, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

const MODULE_PX = 4;
const IMAGE_PX = 200;

/** Rasterizes the runs of dark modules in a label's SVG path, and decodes the image. */
function decodePrintedLabel(html: string) {
  const pixels = new Uint32Array(IMAGE_PX * IMAGE_PX).fill(0xffffffff);
  for (const [, column, row, length] of html.matchAll(/M(\d+) (\d+)h(\d+)/g)) {
    for (let line = 0; line < MODULE_PX; line++) {
      const start = (row * MODULE_PX + line) * IMAGE_PX + column * MODULE_PX;
      pixels.fill(0xff000000, start, start + length * MODULE_PX);
    }
  }
  return decodeQrCode(new Uint8ClampedArray(pixels.buffer), IMAGE_PX, IMAGE_PX).data;
}

test('scanning a printed label opens Box detail with the parts in that box', async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  const box = await insertBox(database, project.id, { name: 'Box 4' });
  await insertPart(database, project.id, { name: 'Flywheel', boxId: box.id });
  await insertPart(database, project.id, { name: 'Grille' });
  const { printer } = await renderApp(database);
  await openProject();
  await pressControl('tab', 'Boxes');
  await pressButton('Labels');
  await pressButton('Print 1 label');
  await waitFor(() => expect(printer.printedHtml).toHaveLength(1));
  await pressButton('Back');

  await pressButton('Scan');
  await scanQrCode(decodePrintedLabel(printer.printedHtml[0]));

  expect(await screen.findByRole('heading', { name: 'Box 4' })).toBeOnTheScreen();
  expect(screen.getByTestId('part-row')).toHaveTextContent(/Flywheel/);
});
