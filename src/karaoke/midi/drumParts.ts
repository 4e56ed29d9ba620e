import { KIND, type MidiEvent } from './trackEvents';

const GENERAL_MIDI_DRUMS = 9;
const BANK_SELECT = 0;

/** General MIDI 2's drums, and XG's effects and drums. In GS the last two are instruments. */
const DRUM_BANKS = [120, 126, 127];

/** Roland's and Yamaha's messages in hexadecimal. A part's mode is 00 unless it plays drums. */
const GS_RESET = /^41..421240007f/;
const XG_RESET = /^431.4c00007e/;
const GS_PART_MODE = /^41..4212401(.)15(..)/;
const XG_PART_MODE = /^431.4c080(.)07(..)/;
const LONGEST_MESSAGE_BYTES = 8;

/** Each channel's part, as a hexadecimal digit. GS counts the usual drum channel first. */
const GS_PARTS = '1234567890abcdef';
const XG_PARTS = '0123456789abcdef';

/** Follows which channels play drums. */
export function createDrumParts() {
  const byMode = new Map([[GENERAL_MIDI_DRUMS, true]]);
  const byBank = new Map<number, boolean>();
  const resets = { gs: false, xg: false };

  function followMessage(data: Uint8Array) {
    const start = Array.from(data.subarray(0, LONGEST_MESSAGE_BYTES));
    const message = start.map((byte) => byte.toString(16).padStart(2, '0')).join('');
    resets.gs ||= GS_RESET.test(message);
    resets.xg ||= XG_RESET.test(message);
    const [, gsPart, gsMode] = GS_PART_MODE.exec(message) ?? [];
    if (gsPart) byMode.set(GS_PARTS.indexOf(gsPart), gsMode !== '00');
    const [, xgPart, xgMode] = XG_PART_MODE.exec(message) ?? [];
    if (xgPart) byMode.set(XG_PARTS.indexOf(xgPart), xgMode !== '00');
  }

  return {
    follow(event: MidiEvent) {
      if ('data' in event) {
        if (event.kind === KIND.sysEx) followMessage(event.data);
      } else if (event.kind === KIND.control && event.first === BANK_SELECT) {
        const isGsAlone = resets.gs && !resets.xg;
        byBank.set(event.channel, !isGsAlone && DRUM_BANKS.includes(event.second));
      }
    },
    includes: (channel: number) => byMode.get(channel) === true || byBank.get(channel) === true,
  };
}
