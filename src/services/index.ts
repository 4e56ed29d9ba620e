import type { Assets } from './assets';
import type { Audio } from './audio';
import type { Database } from './database';
import type { Decoder } from './decoder';
import type { Files } from './files';
import type { Microphone } from './microphone';
import type { Models } from './models';
import type { Picker } from './picker';
import type { PurchaseService } from './purchases';
import type { Sharing } from './sharing';
import type { SoundGraphs } from './soundGraphs';
import type { System } from './system';
import type { Video } from './video';

/** Everything the app needs from outside. An entry point builds these and hands them to `<App>`. */
export interface Services {
  assets: Assets;
  audio: Audio;
  database: Database;
  decoder: Decoder;
  files: Files;
  microphone: Microphone;
  models: Models;
  picker: Picker;
  purchases: PurchaseService;
  sharing: Sharing;
  soundGraphs: SoundGraphs;
  system: System;
  video: Video;
}

/** What a device provides. Purchases come from the entry point, real or fake. */
export type DeviceServices = Omit<Services, 'purchases'>;
