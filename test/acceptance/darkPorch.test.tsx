import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { overlap } from '../../src/components/projector/clearSpot';
import { faceBoxes } from '../../src/components/projector/faceFrames';
import { colors } from '../../src/ui/theme';
import { porchAt, porchOf } from '../support/porch';
import { press } from '../support/press';
import { openProjector, pressControl } from '../support/projector';
import { stageScene } from '../support/stagePoses';

const SMALL_PHONE = { width: 640, height: 360, scale: 1, fontScale: 1 };
const ON_THE_STEPS = porchAt([
  { x: 960, y: 940 },
  { x: 500, y: 800 },
  { x: 1500, y: 700 },
]);

beforeAll(() => Dimensions.set({ window: SMALL_PHONE }));

/** The numbers of the faces that the buttons or the caption touch. */
function coveredFaces() {
  const controls = screen
    .getAllByTestId(/^(toolbar|caption)$/)
    .map(({ props }) => StyleSheet.flatten(props.style));
  return faceBoxes(stageScene().layout, SMALL_PHONE).flatMap((face, index) =>
    controls.some((control) => overlap(control, face) > 0) ? [index + 1] : [],
  );
}

async function failToSave() {
  const { services } = await openProjector({ porch: porchOf(3) });
  services.database.beforeSave = () => Promise.reject(new Error('database or disk is full'));
  for (const name of ['Align', 'Move', 'Right', 'Back', 'Done']) await press(name);
  await screen.findByText(/changes aren't saved/);
}

test.each(['Play', 'Align', 'Sync', 'Help: Projector controls'])(
  'after %s, the controls cover none of three low faces',
  async (control) => {
    await openProjector({ porch: ON_THE_STEPS });

    await pressControl(control);

    expect(coveredFaces()).toEqual([]);
  },
);

test("on a stage full of faces, Align's controls keep off the chosen one", async () => {
  await openProjector({ pumpkinCount: 6 });
  await pressControl('Align');

  for (const pumpkin of [1, 2, 3, 4, 5, 6]) {
    expect(coveredFaces()).not.toContain(pumpkin);
    await press(`Pumpkin ${pumpkin}. Choose the next`);
  }
});

test('a notice is a dim line, and no bar', async () => {
  const { services } = await openProjector();
  services.audio.busy = true;

  await pressControl('Play');

  expect(await screen.findByText(/The speaker is busy/)).toHaveStyle({ color: colors.dim });
});

test("a failed save's warning goes away with the controls", async () => {
  await failToSave();

  await press('Hide controls');

  expect(screen.queryByText(/changes aren't saved/)).toBeNull();
});

test("a failed save's warning is waiting outside the projector", async () => {
  await failToSave();

  await pressControl('Exit');

  expect(screen.getByRole('button', { name: 'Save now' })).toBeOnTheScreen();
});
