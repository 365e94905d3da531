import { fireEvent, render, screen } from '@testing-library/react-native';
import { devicePdfViewer } from '../devicePdfViewer';

// The JavaScript of react-native-pdf runs unchanged. The messages are those that its native views send.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() } }));

const { Document, PagePreview } = devicePdfViewer;
const SOURCE = { uri: 'file:///cache/Service%20report.pdf' };

function getNativeView() {
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

function sendNativeMessage(message) {
  fireEvent(getNativeView(), 'change', { nativeEvent: { message } });
}

describe('Document', () => {
  it('opens the decoded path of the file', () => {
    render(<Document source={SOURCE} layout="continuous" />);

    expect(getNativeView()).toHaveProp('path', '/cache/Service report.pdf');
  });

  it.each([
    ['continuous', { horizontal: false, enablePaging: false, fitPolicy: 0 }],
    ['paged', { horizontal: true, enablePaging: true, fitPolicy: 2 }],
  ])('configures the %s layout', (layout, expectedProps) => {
    render(<Document source={SOURCE} layout={layout} />);

    expect(getNativeView().props).toMatchObject(expectedProps);
  });

  it.each([
    ['onLoad', 'loadComplete|12|595|842|[]', 12],
    ['onPageChange', 'pageChanged|3|12', 3],
    [
      'onError',
      'error|Password required or incorrect password.',
      new Error('Password required or incorrect password.'),
    ],
  ])('calls %s', (propName, message, expectedArgument) => {
    const listener = jest.fn();
    render(<Document source={SOURCE} layout="paged" {...{ [propName]: listener }} />);

    sendNativeMessage(message);

    expect(listener.mock.calls).toEqual([[expectedArgument]]);
  });

  it('ignores a change of initialPageNumber', () => {
    render(<Document source={SOURCE} layout="paged" initialPageNumber={2} />);

    screen.rerender(<Document source={SOURCE} layout="paged" initialPageNumber={3} />);

    expect(getNativeView()).toHaveProp('page', 2);
  });
});

describe('PagePreview', () => {
  it('shows only the requested page', () => {
    render(<PagePreview source={SOURCE} pageNumber={2} />);

    expect(getNativeView().props).toMatchObject({ singlePage: true, page: 2 });
  });

  it('passes touches to its parent', () => {
    render(<PagePreview source={SOURCE} />);

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });
});
