import { databaseContract } from './databaseContract';
import { decoderContract } from './decoderContract';
import { filesContract } from './filesContract';
import { openPreviewStorage } from './previewPage';
import { previewDatabase } from '../../dev/preview/database';
import { createFakeDatabase } from '../support/fakeDatabase';
import { launchChromium } from '../support/launchChromium';
import { createTestServices } from '../support/services';

function emptyLocalStorage() {
  const items = new Map();
  return {
    get length() {
      return items.size;
    },
    key: (index) => [...items.keys()][index],
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

describe('on Node', () => {
  describe('files', () => filesContract(() => createTestServices().files));
  describe('decoder', () => decoderContract(() => createTestServices()));
  describe('database', () => databaseContract(() => createFakeDatabase()));
});

describe('in the preview', () => {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser?.close());

  describe('files', () => filesContract(async () => (await openPreviewStorage(browser)).files));
  describe('decoder', () => decoderContract(() => openPreviewStorage(browser)));
  describe('database', () =>
    databaseContract(() => {
      globalThis.localStorage = emptyLocalStorage();
      return previewDatabase;
    }));
});
