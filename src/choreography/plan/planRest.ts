import { inTurn, type Performer, pumpkinsOf, type Script } from './script';
import { type Act, actOf } from '../acts';
import { MOVES } from '../moves';

/** Who is in a skit. A pumpkin that is alone has no partner. */
interface Roles {
  star: Performer;
  partner?: Performer;
  others: number[];
}

/** A little scene, timed from 0, and over within `SKIT_MS`. */
type Skit = (roles: Roles) => Act[];

const SKIT_MS = 8000;
const FIRST_SKIT_MS = 1500;
const SKITS_IN_LOOP = 20;

/** After this long, a rest starts over. */
export const REST_LOOP_MS = FIRST_SKIT_MS + SKITS_IN_LOOP * SKIT_MS;

const look = (who: number[], at: number, startMs: number, endMs: number): Act => ({
  move: 'look',
  who,
  toward: [at],
  startMs,
  endMs,
});

const catchingYawn: Skit = ({ star, partner, others }) => {
  const yawn = actOf('yawn', star.pumpkin, 0);
  if (!partner) return [yawn];
  return [
    yawn,
    look([partner.pumpkin, ...others], star.pumpkin, 700, 3200),
    actOf('yawn', partner.pumpkin, 2900, { side: -1 }),
    look([star.pumpkin, ...others], partner.pumpkin, 3700, 6200),
    actOf('smirk', star.pumpkin, 4800),
  ];
};

const pullingFaces: Skit = ({ star, partner, others }) => {
  const face = actOf(star.funnyFace, star.pumpkin, 300, { toward: [star.pumpkin] });
  if (!partner) return [face, actOf('giggle', star.pumpkin, 2700)];
  return [
    face,
    look([partner.pumpkin, ...others], star.pumpkin, 600, 3200),
    actOf(partner.funnyFace, partner.pumpkin, 3000, { toward: [partner.pumpkin] }),
    look([star.pumpkin, ...others], partner.pumpkin, 2900, 5800),
    actOf('laugh', star.pumpkin, 5000),
    ...others.map((pumpkin) => actOf('giggle', pumpkin, 5000 + 110 * pumpkin)),
  ];
};

const dozing: Skit = ({ star, partner, others }) => {
  const wokenMs = MOVES.doze.ms - 500;
  const doze = [
    actOf('doze', star.pumpkin, 0),
    actOf('snore', star.pumpkin, 800, { endMs: wokenMs }),
    actOf('startle', star.pumpkin, wokenMs),
  ];
  if (!partner) return doze;
  return [
    ...doze,
    look([partner.pumpkin, ...others], star.pumpkin, 1800, 7000),
    actOf('eyeRoll', partner.pumpkin, 3200, { toward: [partner.pumpkin] }),
    actOf('giggle', partner.pumpkin, wokenMs + 600),
  ];
};

const staringMatch: Skit = ({ star, partner, others }) => {
  const lostMs = 4800;
  // Alone, it takes on the audience, and loses.
  const loser = (partner ?? star).pumpkin;
  const losing = [
    actOf('stare', loser, 300, { endMs: lostMs + 400, toward: [star.pumpkin] }),
    actOf('quiver', loser, 2400, { endMs: lostMs + 400 }),
    actOf('loseStare', loser, lostMs),
  ];
  if (!partner) return losing;
  return [
    ...losing,
    actOf('stare', star.pumpkin, 0, { endMs: lostMs + 900, toward: [loser] }),
    actOf('cackle', star.pumpkin, lostMs + 500),
    // The others follow it like a tennis match.
    ...[star.pumpkin, loser, star.pumpkin, loser].map((pumpkin, turn) =>
      look(others, pumpkin, 900 + 1100 * turn, 2600 + 1100 * turn),
    ),
  ];
};

const SKITS = [pullingFaces, catchingYawn, staringMatch, dozing];

/** What the pumpkins do after a song, timed from its end. Each song starts on a different skit. */
export function planRest({ performers, eyes, seed }: Script): Act[] {
  return Array.from({ length: SKITS_IN_LOOP }, (_, count) => {
    const turn = seed + count;
    // The extra step each round gives every pumpkin every part.
    const star = inTurn(performers, turn + Math.floor(turn / SKITS.length));
    const partner = performers[star.pumpkin] ?? performers[star.pumpkin - 2];
    const others = pumpkinsOf(
      performers.filter((performer) => performer !== star && performer !== partner),
    );
    const atMs = FIRST_SKIT_MS + count * SKIT_MS;
    const skit = inTurn(SKITS, turn);
    return skit({ star, partner, others }).map((act) => ({
      ...act,
      startMs: atMs + act.startMs,
      endMs: atMs + act.endMs,
      toward: eyes.glance ? act.toward : [],
    }));
  }).flat();
}
