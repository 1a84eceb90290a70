import appJson from '@/app.json';

const getAppConfig = jest.requireActual('@/app.config.js');

const BUILD_VARIABLES = {
  EAS_BUILD: 'true',
  EXPO_PUBLIC_API_URL: 'https://api.flyday.example',
  WEB_APP_URL: 'https://flyday.example',
};

function loadConfig(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  return getAppConfig({ config: appJson.expo });
}

afterEach(() => jest.restoreAllMocks());

test("the iOS app is associated with the web app's domain", () => {
  expect(loadConfig(BUILD_VARIABLES).ios.associatedDomains).toEqual(['applinks:flyday.example']);
});

test.each(['/join/', '/share/'])('the Android app opens web links under %s', (pathPrefix) => {
  const [intentFilter] = loadConfig(BUILD_VARIABLES).android.intentFilters;

  expect(intentFilter.data).toContainEqual({ scheme: 'https', host: 'flyday.example', pathPrefix });
});

test.each(['EXPO_PUBLIC_API_URL', 'WEB_APP_URL'])(
  'an EAS build fails unless %s is HTTPS',
  (name) => {
    expect(() => loadConfig({ ...BUILD_VARIABLES, [name]: 'http://localhost' })).toThrow(
      `${name} must be an https:// URL, got http://localhost`,
    );
  },
);

test('the config equals app.json without deployment settings', () => {
  expect(loadConfig({})).toEqual(appJson.expo);
});
