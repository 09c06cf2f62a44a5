import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativePdfView } from '../../src/services/native/NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

beforeEach(async () => {
  jest.mocked(Linking.openURL).mockClear();
  await render(
    <NativePdfView
      uri="file:///documents/files/user/media-1/content.pdf"
      initialPage={4}
      onPageChange={jest.fn()}
      onError={jest.fn()}
    />,
  );
});

it('verifies the TLS certificate', () => {
  expect(screen.root).toHaveProp('trustAllCerts', false);
});

it('zooms on a double tap', () => {
  expect(screen.root).toHaveProp('enableDoubleTapZoom', true);
});

it.each(['https://daykeel.test/terms', 'mailto:ana@daykeel.test'])(
  'opens the link %s',
  async url => {
    await fireEvent(screen.root, 'pressLink', url);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

it.each(['file:///documents/files', 'daykeel://tasks/1'])('ignores the link %s', async url => {
  await fireEvent(screen.root, 'pressLink', url);

  expect(Linking.openURL).not.toHaveBeenCalled();
});
