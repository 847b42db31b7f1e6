import { X509Certificate } from 'node:crypto';
import {
  generateCertificateChain,
  generateEcKeyPair,
} from '@food-journal/test/mocks/stores/certificate-chain.ts';
import { expect, test, vi } from 'vitest';
import { createLogger } from './logger.ts';
import { configureReceiptVerifiers } from './store-settings.ts';

const PUBLIC_URL = 'https://api.example.com';
const GOOGLE_PLAY_SETTINGS = {
  GOOGLE_PLAY_PACKAGE_NAME: 'com.example.foodjournal',
  GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL: 'billing@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: generateEcKeyPair().privateKey.replaceAll('\n', '\\n'),
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: 'push@example.com',
};

const silentLogger = createLogger('silent');

test('enables only the store that has settings', () => {
  expect(Object.keys(configureReceiptVerifiers(GOOGLE_PLAY_SETTINGS, PUBLIC_URL, silentLogger))).toEqual([
    'google_play',
  ]);
});

test('warns of the store that has no settings', () => {
  const logger = { warn: vi.fn() };

  configureReceiptVerifiers(GOOGLE_PLAY_SETTINGS, PUBLIC_URL, logger);

  expect(logger.warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('app_store has no settings'));
});

test('names the missing setting of a partly configured store', () => {
  const settings = { ...GOOGLE_PLAY_SETTINGS, GOOGLE_PLAY_PACKAGE_NAME: '' };

  expect(() => configureReceiptVerifiers(settings, PUBLIC_URL, silentLogger)).toThrow(
    'GOOGLE_PLAY_PACKAGE_NAME is a required field',
  );
});

test('rejects a malformed private key', () => {
  const settings = { ...GOOGLE_PLAY_SETTINGS, GOOGLE_PLAY_PRIVATE_KEY: 'key' };

  expect(() => configureReceiptVerifiers(settings, PUBLIC_URL, silentLogger)).toThrow(
    'GOOGLE_PLAY_PRIVATE_KEY must be a private key',
  );
});

test('rejects a root certificate other than that of Apple', () => {
  const testRoot = new X509Certificate(generateCertificateChain().rootCertificate);

  expect(() =>
    configureReceiptVerifiers({ APP_STORE_ROOT_CERTIFICATE: testRoot.toString() }, PUBLIC_URL, silentLogger),
  ).toThrow('APP_STORE_ROOT_CERTIFICATE must be Apple Root CA - G3');
});
