import { render, screen } from '@testing-library/react-native';

import { DevicePdfViewer } from './DevicePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

const PDF_URI = 'file:///cache/Red%20Rambler.pdf';

test('the source keeps its percent-encoding, which the library decodes', () => {
  render(<DevicePdfViewer uri={PDF_URI} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('source', { uri: PDF_URI });
});

test('a load failure calls onError', () => {
  const onError = jest.fn();
  render(<DevicePdfViewer uri={PDF_URI} onError={onError} />);

  screen.root.props.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledTimes(1);
});
