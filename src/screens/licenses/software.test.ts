import { readFileSync } from 'node:fs';

import { SOFTWARE } from './software';
import { dependencies } from '../../../package.json';

test("every one of the app's packages is credited under the license that it declares", () => {
  const uncredited = Object.keys(dependencies).filter((name) => {
    const declared = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license;
    return !SOFTWARE.some(
      ({ packages, license }) => packages?.test(name) && license.includes(declared),
    );
  });

  expect(uncredited).toEqual([]);
});
