import { readFileSync } from 'node:fs';

import { SOFTWARE } from './software';
import { dependencies } from '../../../package.json';

const SERVER_ONLY = [
  '@fastify/rate-limit',
  'fastify',
  'node-pg-migrate',
  'nodemailer',
  'pg',
  'tsx',
];
const IN_THE_APP = Object.keys(dependencies).filter((name) => !SERVER_ONLY.includes(name));

test("every one of the app's packages is credited under the license that it declares", () => {
  const uncredited = IN_THE_APP.filter((name) => {
    const declared = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license;
    return !SOFTWARE.some(
      ({ packages, license }) => packages?.test(name) && license.includes(declared),
    );
  });

  expect(uncredited).toEqual([]);
});
