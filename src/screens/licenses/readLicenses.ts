import { decodeText } from '../../lyrics/decodeText';
import type { Assets } from '../../services/assets';

export interface License {
  /** Of what is licensed. */
  name: string;
  license: string;
  paragraphs: string[];
}

/** Of all that the app is built from. tools/licenses writes the file at each install. */
export async function readLicenses(assets: Assets): Promise<License[]> {
  return JSON.parse(decodeText(await assets.read('licenses')));
}
