import type { Expression } from './expression';
import type { DANCES } from './moves/dances';
import type { MANNERS, REACTIONS } from './moves/listening';
import type { FUNNY_FACES } from './moves/resting';
import type { ACCENTS, MOODS } from './moves/singing';
import type { ENDINGS, WAKINGS } from './moves/startAndEnd';
import { CHARACTERS } from '../show/characters';
import type { Face } from '../show/pumpkin';

/** How a character moves. It takes the moves of each list by turns. */
export interface Personality {
  /** How big its movements are. */
  size: number;
  /** How many frames it comes after the others, when they sing or move together. */
  lagFrames: number;
  /** How wide it opens its mouth among other singers. */
  voice: number;
  /** The face that it wears under everything else. */
  stance: Partial<Expression>;
  gentleDances: (keyof typeof DANCES)[];
  bigDances: (keyof typeof DANCES)[];
  moods: (keyof typeof MOODS)[];
  accents: (keyof typeof ACCENTS)[];
  manners: (keyof typeof MANNERS)[];
  reactions: (keyof typeof REACTIONS)[];
  waking: keyof typeof WAKINGS;
  ending: keyof typeof ENDINGS;
  funnyFace: keyof typeof FUNNY_FACES;
}

type Name = keyof typeof CHARACTERS;

export const PERSONALITIES: Record<Name, Personality> = {
  // The showman: square on the beat, and playing to the crowd.
  Jack: {
    size: 1,
    lagFrames: 0,
    voice: 1,
    stance: {},
    gentleDances: ['nod', 'rock', 'twoStep', 'twist'],
    bigDances: ['twoStep', 'bounce', 'rock', 'twist', 'hop'],
    moods: ['beaming', 'sweeping', 'pleading', 'sly', 'amazed'],
    accents: ['browFlash', 'toss', 'punch'],
    manners: ['content', 'amused', 'rapt', 'smug', 'doubtful'],
    reactions: ['approve', 'wink', 'smirk', 'waggleBrows', 'marvel'],
    waking: 'blinkAwake',
    ending: 'bow',
    funnyFace: 'fishFace',
  },
  // The child: early, wide-eyed and never on the ground for long.
  Pip: {
    size: 1.15,
    lagFrames: -1,
    voice: 1.1,
    stance: { lids: -0.2, brows: 0.15, pupils: 0.15 },
    gentleDances: ['bounce', 'wiggle', 'jump'],
    bigDances: ['hop', 'wiggle', 'jump', 'bounce'],
    moods: ['amazed', 'beaming', 'pleading', 'sweeping'],
    accents: ['browFlash', 'toss'],
    manners: ['rapt', 'touched', 'amused', 'content'],
    reactions: ['marvel', 'giggle', 'approve', 'wink'],
    waking: 'springAwake',
    ending: 'laugh',
    funnyFace: 'crossEyes',
  },
  // The grouch: heavy, and straight up and down.
  Grim: {
    size: 0.85,
    lagFrames: 2,
    voice: 0.75,
    stance: { chin: -0.15, worry: -0.2, smile: -0.25 },
    gentleDances: ['stomp', 'nod', 'sag'],
    bigDances: ['headbang', 'stomp'],
    moods: ['fierce', 'haughty', 'sly', 'sweeping'],
    accents: ['punch', 'punch', 'browFlash'],
    manners: ['doubtful', 'bored', 'smug'],
    reactions: ['eyeRoll', 'glower', 'smirk', 'disapprove'],
    waking: 'peekAwake',
    ending: 'cackle',
    funnyFace: 'boo',
  },
  // The diva: long curves, with her chin up.
  Hazel: {
    size: 1.1,
    lagFrames: 1,
    voice: 0.9,
    stance: { chin: 0.15, tiltDeg: -1.5, lids: 0.08 },
    gentleDances: ['glide', 'circle', 'rock'],
    bigDances: ['circle', 'twist', 'glide'],
    moods: ['dreamy', 'haughty', 'pleading', 'beaming'],
    accents: ['toss', 'toss', 'browFlash'],
    manners: ['touched', 'smug', 'content', 'doubtful'],
    reactions: ['swoon', 'wink', 'eyeRoll', 'giggle'],
    waking: 'blinkAwake',
    ending: 'bow',
    funnyFace: 'fishFace',
  },
  // The sleepyhead: floppy, and behind the beat.
  Patch: {
    size: 0.9,
    lagFrames: 2,
    voice: 0.65,
    stance: { lids: 0.15, worry: 0.2, tiltDeg: 2, stretch: -0.2 },
    gentleDances: ['loll', 'sag', 'nod'],
    bigDances: ['sag', 'rock', 'loll'],
    moods: ['pleading', 'dreamy', 'beaming'],
    accents: ['browFlash'],
    manners: ['bored', 'content', 'touched', 'rapt'],
    reactions: ['nodOff', 'approve', 'swoon', 'smirk'],
    waking: 'peekAwake',
    ending: 'laugh',
    funnyFace: 'crossEyes',
  },
  // The trickster: sideways, in sudden moves and holds.
  Fang: {
    size: 1.05,
    lagFrames: -1,
    voice: 0.85,
    stance: { smirk: 0.25, oneBrow: 0.25, chin: -0.1 },
    gentleDances: ['slink', 'prowl', 'twist'],
    bigDances: ['prowl', 'twist', 'slink'],
    moods: ['sly', 'fierce', 'sweeping', 'amazed'],
    accents: ['toss', 'punch'],
    manners: ['amused', 'doubtful', 'smug', 'rapt'],
    reactions: ['waggleBrows', 'smirk', 'wink', 'eyeRoll'],
    waking: 'springAwake',
    ending: 'cackle',
    funnyFace: 'boo',
  },
};

const NAMES = Object.keys(CHARACTERS) as Name[];

function likeness(face: Face, name: Name): number {
  const same = (part: keyof Face) => Number(face[part] === CHARACTERS[name][part]);
  return 4 * same('eyeStyle') + 3 * same('mouthStyle') + same('noseStyle') + same('glowColor');
}

/** A face moves as the character that it looks most like. */
export function personalityOf(face: Face): Personality {
  const likest = NAMES.reduce((best, name) =>
    likeness(face, name) > likeness(face, best) ? name : best,
  );
  return PERSONALITIES[likest];
}
