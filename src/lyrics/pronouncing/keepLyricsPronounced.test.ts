import { appWithShow } from '../../../test/support/appWithShow';
import { savedLibrary } from '../../../test/support/savedLibrary';
import { until } from '../../../test/support/until';
import { openApp } from '../../openApp';
import { emptyDirection } from '../../show/direction';
import { tappedLyrics } from '../tappedLyrics';

const linesIn = ({ directions }) => directions.all()[0].lyrics.lines;

test('lyrics that were stored in format 1 are pronounced unasked', async () => {
  const { library } = await openApp(savedLibrary(1));

  await until(() => expect(linesIn(library)).toMatchObject([{ pronunciations: ['b uw'] }]));
});

test('an edit that is made while the lyrics are being pronounced is kept', async () => {
  const { library, shows, showId } = await appWithShow();
  const write = (text) =>
    shows.direct({
      ...emptyDirection(showId),
      lyrics: tappedLyrics('words', [{ text, singers: [] }], [1000]),
    });
  write('Boo');
  await new Promise(setImmediate);

  write('Moon');

  await until(() => expect(linesIn(library)).toMatchObject([{ pronunciations: ['m uw n'] }]));
});
