import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { shareCsvFile } from './shareCsvFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => shareCsvFile({ fileName: 'trend.csv', text: 'date,traffic' }));

test('writes the text to the cache directory', () => {
  expect(writeFile).toHaveBeenCalledWith(
    '/cache/trend.csv',
    'date,traffic',
    'utf8',
  );
});

test('shares that file, and treats a cancelled sheet as success', () => {
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/trend.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
