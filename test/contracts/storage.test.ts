import { openPreviewStorage } from './previewPage';
import { testContract } from './testContract';
import { databaseContract } from '../../dev/contracts/database';
import { decoderContract } from '../../dev/contracts/decoder';
import { filesContract } from '../../dev/contracts/files';
import { createPreviewDatabase } from '../../dev/preview/database';
import { nodeAssets } from '../../tools/node/assets';
import { encodeVideo } from '../support/encodeSound';
import { launchChromium } from '../support/launchChromium';
import { createTestServices } from '../support/services';

const SAMPLES = { assets: nodeAssets, makeShortVideo: () => encodeVideo('mp4') };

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
  describe('files', () => testContract(filesContract, createTestServices));
  describe('decoder', () =>
    testContract(decoderContract, () => ({ ...createTestServices(), ...SAMPLES })));
  describe('database', () => testContract(databaseContract, createTestServices));
});

describe('in the preview', () => {
  let browser;
  const openPage = async () => ({ ...(await openPreviewStorage(browser)), ...SAMPLES });
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser?.close());

  describe('files', () => testContract(filesContract, openPage));
  describe('decoder', () => testContract(decoderContract, openPage));
  describe('database', () =>
    testContract(databaseContract, () => {
      globalThis.localStorage = emptyLocalStorage();
      return { database: createPreviewDatabase('library') };
    }));
});
