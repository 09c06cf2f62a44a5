import Share from 'react-native-share';
import { createNativeShareSheet } from '../../src/services/native/nativeShareSheet';
import { fakeBlobUtil } from '../../test-support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('../../test-support/fakeBlobUtil').fakeBlobUtil);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

/** Returns the options that the library receives. */
async function shareFile(name) {
  fakeBlobUtil.fs.addFile('/documents/content.pdf');
  await createNativeShareSheet().shareFile({
    uri: 'file:///documents/content.pdf',
    name,
    mime: 'application/pdf',
  });
  return jest.mocked(Share.open).mock.lastCall[0];
}

it("shares a copy in the cache, which Android's FileProvider exposes", async () => {
  expect((await shareFile('Plan.pdf')).url).toMatch(/^file:\/\/\/cache\/files\//);
});

it('does not treat a dismissal as an error', async () => {
  expect(await shareFile('Plan.pdf')).toMatchObject({ failOnCancel: false });
});

it.each([
  ['#1 at 50%.pdf', '%231%20at%2050%25.pdf'],
  ['../01/2027.pdf', '.._01_2027.pdf'],
  ['..', '_'],
  [`Plan${'x'.repeat(300)}.pdf`, `Plan${'x'.repeat(55)}.pdf`],
])('encodes the file name %#', async (name, expectedName) => {
  const { url } = await shareFile(name);

  expect(url.split('/').at(-1)).toBe(expectedName);
});
