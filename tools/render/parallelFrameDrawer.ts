import { fork } from 'node:child_process';
import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { Message } from './frameDrawerProcess';
import type { Size } from '../../src/stage/layout';
import type { Film } from '../../src/video/film';

/** A process takes nearly as long to start as to draw this many frames. */
const FRAMES_WORTH_A_PROCESS = 30;

/** With more, the encoder would set the pace. */
const MAX_PROCESSES = 8;

function startProcess(film: Film, size: Size) {
  const child = fork(join(__dirname, 'frameDrawerProcess.ts'), { serialization: 'advanced' });
  const answers = on(child, 'message', { close: ['exit'] });
  const send = (message: Message) => child.send(message);
  send({ film, size });
  return {
    ask(frame: number): Promise<IteratorResult<Uint8Array[]>> {
      send(frame);
      return answers.next();
    },
    stop: () => child.kill(),
  };
}

/** Draws on every core, since Node has no GPU, by keeping a few frames ahead of the caller. */
export function openParallelFrameDrawer(film: Film, size: Size, frameCount: number) {
  const wanted = Math.ceil(frameCount / FRAMES_WORTH_A_PROCESS);
  const length = Math.min(wanted, availableParallelism(), MAX_PROCESSES);
  const processes = Array.from({ length }, () => startProcess(film, size));
  const asked = new Map<number, Promise<IteratorResult<Uint8Array[]>> | undefined>();

  return {
    async draw(frame: number): Promise<Uint8Array> {
      for (let next = frame; next < Math.min(frame + 2 * length, frameCount); next++) {
        if (!asked.has(next)) asked.set(next, processes[next % length]?.ask(next));
      }
      const answer = await asked.get(frame);
      asked.delete(frame);
      const jpeg = answer?.done ? undefined : answer?.value[0];
      if (!jpeg) throw new Error('A process stopped while drawing');
      return jpeg;
    },
    dispose: () => processes.forEach(({ stop }) => stop()),
  };
}
