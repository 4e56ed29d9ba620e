import { resolve } from 'node:path';

/** npm runs scripts from the project's root, and says in INIT_CWD where the user was. */
export const userPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);
