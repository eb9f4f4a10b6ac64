import { readConfig } from './config';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://localhost/fendertag', MEDIA_DIRECTORY: 'media' };

describe('readConfig', () => {
  test('listens on loopback by default', () => {
    expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({ host: '127.0.0.1', port: 8787 });
  });

  test('reads the limits', () => {
    const variables = { REQUESTS_PER_MINUTE: '60', NEW_SPACES_PER_HOUR: '2', SPACE_QUOTA_MIB: '1' };
    expect(readConfig({ ...REQUIRED_VARIABLES, ...variables }).limits).toEqual({
      requestsPerMinute: 60,
      newSpacesPerHour: 2,
      spaceQuotaBytes: 1_048_576,
    });
  });

  test.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'localhost'],
    ['MEDIA_DIRECTORY', ''],
    ['PORT', '70000'],
    ['SPACE_QUOTA_MIB', '10GB'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
  });
});
