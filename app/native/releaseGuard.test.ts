import { withReleaseGuard } from './releaseGuard';

const { transformer } = withReleaseGuard({ transformer: { getTransformOptions: () => 'options' } });

function bundle(platform: string, dev: boolean, address: string) {
  process.env.EXPO_PUBLIC_GATEWAY_URL = address;
  return transformer.getTransformOptions([], { platform, dev });
}

describe.each(['ios', 'android'])('%s', (platform) => {
  test.each(['', 'http://gateway.example', 'gateway.example', 'https://'])(
    'refuses a release for the address "%s"',
    (address) => expect(() => bundle(platform, false, address)).toThrow('EXPO_PUBLIC_GATEWAY_URL'),
  );

  test('bundles a release for an https address', () => {
    expect(bundle(platform, false, 'https://gateway.example')).toBe('options');
  });

  test('lets a development build use plain http', () => {
    expect(bundle(platform, true, 'http://gateway.example')).toBe('options');
  });
});

test('the web build needs no address', () => {
  expect(bundle('web', false, '')).toBe('options');
});
