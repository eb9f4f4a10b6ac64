import { printAsync, printToFileAsync } from 'expo-print';

import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_URI = 'file:///cache/Print/7F3A.pdf';

beforeEach(() => printToFileAsync.mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 }));

test('renderPdf passes the page size and margins in points', async () => {
  await devicePrinter.renderPdf({ html: '<p>Box</p>', paperSize: 'a4', marginPt: 36 });

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Box</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('renderPdf returns the URI of the file', async () => {
  expect(await devicePrinter.renderPdf({ html: '', paperSize: 'letter', marginPt: 0 })).toBe(PDF_URI);
});

test('printPdf resolves when the print sheet is dismissed', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(devicePrinter.printPdf(PDF_URI)).resolves.toBeUndefined();
});

test('printPdf rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error('Job failed'), { code: 'ERR_PRINTING_JOB_FAILED' }));

  await expect(devicePrinter.printPdf(PDF_URI)).rejects.toThrow('Job failed');
});
