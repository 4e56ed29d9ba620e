import { TRAINING_CREDITS } from '../../analysis/credits';

export const NOTICES = [
  {
    title: 'What the app learned from',
    icon: 'account-voice',
    topics: TRAINING_CREDITS.map(({ name, makers, license }) => ({
      title: name,
      body: `${makers}\n${license}`,
    })),
  },
  {
    title: 'Sound and video',
    icon: 'movie-open-outline',
    topics: [
      {
        title: 'FFmpeg and FFmpegKit',
        body: [
          'This app uses libraries from the FFmpeg project, © the FFmpeg developers, and FFmpegKit, © Taner Sener, under the GNU Lesser General Public License, version 3. You may change and replace them on its terms.',
          'Source: github.com/maitrungduc1410/ffmpeg-kit\nLicense: gnu.org/licenses/lgpl-3.0',
        ].join('\n\n'),
      },
      {
        title: '“Pumpkins on the Porch”',
        body: "The demo song's words, tune and arrangement are our own. Its singer is synthesized from Piper's “john” voice, made from public-domain LibriVox recordings, and tuned with the WORLD vocoder. Its band plays the FluidR3 GM sound font by Frank Wen (MIT).",
      },
      {
        title: "The pumpkins' jokes",
        body: "The jokes are our own. They are spoken by Piper's synthetic voices “john”, “cori” and “ljspeech”, which Bryce Beattie made from public-domain LibriVox recordings and Keith Ito's public-domain LJ Speech Dataset.",
      },
    ],
  },
];
