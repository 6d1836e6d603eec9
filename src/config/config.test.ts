import { startPhoneProcess } from '../../test/doubles/phone-process';

function getApiUrl(isDebugBuild: boolean, config: object, metroHost = '') {
  const phone = startPhoneProcess('android');
  phone.registerNativeModule('RNCConfigModule', {
    getConfig: () => ({ config }),
  });
  phone.registerNativeModule('SourceCode', {
    getConstants: () => ({
      scriptURL: `http://${metroHost}:8081/index.bundle?platform=android`,
    }),
  });
  return require('.').loadConfig(isDebugBuild).apiUrl;
}

it.each(['10.0.2.2', '192.168.1.20', 'localhost'])(
  'a debug build loaded from %s uses port 8000 of that host',
  host => {
    expect(getApiUrl(true, { API_URL: '' }, host)).toBe(`http://${host}:8000`);
  },
);

it('a debug build prefers a configured API_URL', () => {
  const API_URL = 'http://192.168.1.9:9000';
  expect(getApiUrl(true, { API_URL })).toBe(API_URL);
});

it('removes a trailing slash from API_URL', () => {
  expect(getApiUrl(false, { API_URL: 'https://api.example.com/' })).toBe(
    'https://api.example.com',
  );
});

it.each([undefined, '', 'http://api.example.com'])(
  'a release build rejects API_URL=%s',
  API_URL => {
    expect(() => getApiUrl(false, { API_URL })).toThrow('https://');
  },
);
