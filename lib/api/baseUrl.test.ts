import { getApiBaseUrl } from './baseUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

it.each([
  { apiUrl: 'https://sync.example', isDevelopment: true, expectedUrl: 'https://sync.example' },
  { apiUrl: '', isDevelopment: true, expectedUrl: 'http://192.0.2.7:3000' },
  { apiUrl: '', isDevelopment: false, expectedUrl: null },
])(
  'returns $expectedUrl for EXPO_PUBLIC_API_URL "$apiUrl" and __DEV__ $isDevelopment',
  ({ apiUrl, isDevelopment, expectedUrl }) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    Object.assign(globalThis, { __DEV__: isDevelopment });
    expect(getApiBaseUrl()).toBe(expectedUrl);
  },
);
