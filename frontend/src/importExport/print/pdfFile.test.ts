import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { FakePrinter } from '../../../test/fakes/FakePrinter';
import { markup } from './markup';
import { writePdfFile } from './pdfFile';

const CONTENT = { title: 'CJ/7: "Mule" report', styleSheet: '', body: 'Text', paperSize: 'a4', marginPt: 0 };

function startWrite({ isRendererDead = false } = {}) {
  const fileStore = createFakeFileStore();
  const printer = isRendererDead ? { renderPdf: () => new Promise(() => {}) } : new FakePrinter(fileStore);
  const controller = new AbortController();
  const context = { signal: controller.signal, reportProgress() {} };
  return { controller, result: writePdfFile({ printer, fileStore, generateId: () => 'id' }, CONTENT, context) };
}

afterEach(() => jest.useRealTimers());

test('markup escapes strings and keeps nested markup', () => {
  const { source } = markup`<p title="${'"'}">${['<b>&', markup`<br>`, 0, null, false]}</p>`;

  expect(source).toBe('<p title="&#34;">&#60;b&#62;&#38;<br>0</p>');
});

test('writePdfFile names the file after the title', async () => {
  expect(await startWrite().result).toBe('temporary/id/CJ 7 Mule report.pdf');
});

test('writePdfFile times out when the renderer never settles', async () => {
  jest.useFakeTimers();
  const { result } = startWrite({ isRendererDead: true });

  jest.advanceTimersByTime(180_000);

  await expect(result).rejects.toThrow('renderPdf did not settle within 180000 ms');
});

test('writePdfFile rejects on abort without waiting for the renderer', async () => {
  const { result, controller } = startWrite({ isRendererDead: true });

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
});
