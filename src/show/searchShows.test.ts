import { searchShows } from './searchShows';

const SONGS = {
  a: { title: 'Monster Party', artist: 'The Ghouls' },
  b: { title: 'Día de Muertos', artist: "Jack O'Lantern" },
};
const SHOWS = [
  { name: 'Opening number', songId: 'a' },
  { name: 'Finale', songId: 'b' },
];

test.each([
  ["part of a show's name", 'OPEN', ['Opening number']],
  ['words of the title and artist, in any order', 'ghouls party', ['Opening number']],
  ['a title typed without its accent', 'dia', ['Finale']],
  ['a name typed with a curly apostrophe', 'o’lantern', ['Finale']],
  ['a blank', ' ', ['Opening number', 'Finale']],
  ['a pattern, which is only text', '.*', []],
])('searching for %s', (_, search, names) => {
  expect(searchShows(SHOWS, (id) => SONGS[id], search).map(({ name }) => name)).toEqual(names);
});
