import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { HELP_INDEX, searchHelp } from './helpIndex';

const SOURCE = join(__dirname, '../..');
const HELP_FILES = readdirSync(SOURCE, { recursive: true }).filter((path) =>
  /help\.ts$/i.test(path),
);

const topicsIn = (chapters) => chapters.flatMap(({ topics }) => topics);
const titlesFound = (query) => topicsIn(searchHelp(query)).map(({ title }) => title);

test.each(HELP_FILES)('the index lists every topic in %s', (path) => {
  const exported = Object.values(jest.requireActual(join(SOURCE, path)));
  const topics = exported.flatMap(Object.values).filter((value) => value.body);

  expect(topics.filter((topic) => !topicsIn(HELP_INDEX).includes(topic))).toEqual([]);
});

test('a search finds the topic that holds all its words, in any order and case', () => {
  expect(titlesFound('WORKING frees cache')).toEqual(['Clear cache']);
});

test('a search with a curled apostrophe finds a straight one', () => {
  expect(titlesFound('aren’t singing')).toContain('Follow the singer');
});

test.each([
  ['restart', 'Projector controls'],
  ['exit', 'Projector controls'],
  ['export', 'Render'],
  ['how do I restore', 'Restore purchase'],
  ['How do I restore my purchase?', 'Restore purchase'],
])('a search for “%s” finds %s', (query, title) => {
  expect(titlesFound(query)).toContain(title);
});
