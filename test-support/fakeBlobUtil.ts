// Replaces react-native-blob-util through jest.mock.
import { FakeFileSystem } from './FakeFileSystem';

export const fakeBlobUtil = {
  fs: new FakeFileSystem(),
  ios: { excludeFromBackupKey: jest.fn() },
  config: jest.fn(),
};

beforeEach(() => fakeBlobUtil.fs.reset());
