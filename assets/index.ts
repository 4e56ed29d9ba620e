import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';

import demoSong from './demo-song.m4a';
import dictionary from './dictionary.txt';
import jokes from './jokes/jokes.m4a';
import licenses from './licenses.txt';
import { MODEL_ASSETS } from './models';

/** Every file that ships inside the app and is read as bytes. */
export const BUNDLED_ASSETS = {
  ...MODEL_ASSETS,
  demoSong,
  dictionary,
  jokes,
  licenses,
  headingFont: YoungSerif_400Regular,
};
