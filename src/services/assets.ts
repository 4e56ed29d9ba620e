import type { BUNDLED_ASSETS } from '../../assets';

export type AssetName = keyof typeof BUNDLED_ASSETS;

/** The files that ship inside the app. */
export interface Assets {
  read(name: AssetName): Promise<Uint8Array>;
}
