import { fork } from 'node:child_process';
import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { Size } from '../../src/stage/layout';
import type { Subject } from '../../src/video/frameDrawer';

export interface Shot {
  subject: Subject;
  size: Size;
  tMs: number;
}

/** A process takes nearly as long to start as to draw this many frames. */
const FRAMES_WORTH_A_PROCESS = 30;

/** With more, the encoder would set the pace. */
const MAX_PROCESSES = 8;

/** Draws the frames at `timesMs`, keeping one ahead of the caller. */
function startProcess(subject: Subject, size: Size, timesMs: number[]) {
  const child = fork(join(__dirname, 'frameDrawerProcess.ts'), { serialization: 'advanced' });
  const answers = on(child, 'message', { close: ['exit'] });

  function askForNext() {
    const tMs = timesMs.shift();
    if (tMs !== undefined) child.send({ subject, size, tMs } satisfies Shot);
  }
  askForNext();

  return {
    async nextFrame(): Promise<Uint8Array> {
      const answer = await answers.next();
      if (answer.done) throw new Error('A process stopped while drawing');
      askForNext();
      return answer.value[0];
    },
    stop: () => child.kill(),
  };
}

/** Draws on every core, since Node has no GPU. Ask for the frames in the order of `timesMs`. */
export function openParallelFrameDrawer(subject: Subject, size: Size, timesMs: number[]) {
  const wanted = Math.ceil(timesMs.length / FRAMES_WORTH_A_PROCESS);
  const count = Math.min(wanted, availableParallelism(), MAX_PROCESSES);
  const processes = Array.from({ length: count }, (_, turn) =>
    startProcess(
      subject,
      size,
      timesMs.filter((_, frame) => frame % count === turn),
    ),
  );

  return {
    frameAt(tMs: number): Promise<Uint8Array> {
      const drawer = processes[timesMs.indexOf(tMs) % count];
      if (!drawer) throw new Error(`No frame was planned at ${tMs} ms`);
      return drawer.nextFrame();
    },
    dispose: () => processes.forEach(({ stop }) => stop()),
  };
}
