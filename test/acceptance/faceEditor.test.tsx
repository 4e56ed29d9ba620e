import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { CHARACTERS, GLOW_COLORS } from '../../src/show/characters';
import { openShow } from '../support/openShow';
import { porchOf } from '../support/porch';
import { press } from '../support/press';
import { stagePoses, stageScene } from '../support/stagePoses';

async function editSecondPumpkin(porch) {
  await openShow({ pumpkinCount: 2, porch });
  await press('Edit pumpkin 2');
  await screen.findByText('Carve pumpkin 2');
}

/** Drags a slider's thumb to this share of its track. */
function slide(label, share) {
  const slider = within(screen.getByLabelText(label)).getByTestId('slider');
  fireEvent(slider, 'valueChange', share * slider.props.maximumValue);
}

const secondPlacement = () => stageScene().layout.placements[1];

test('tapping a face has that pumpkin alone rehearse its vowels', async () => {
  await editSecondPumpkin();

  expect(stagePoses().map(({ singing }) => singing)).toEqual([false, true]);
});

test("a new carving is on the show's stage after going back", async () => {
  await editSecondPumpkin();

  for (const choice of ['Eyes: Haunted', 'Nose: None', 'Mouth: Wobbly', 'Glow color: Ghost']) {
    await press(choice, 'radio');
  }
  await press('Back');

  expect(stageScene().faces.slice(0, 2)).toEqual([
    CHARACTERS.Jack,
    { eyeStyle: 'haunted', noseStyle: 'none', mouthStyle: 'wobbly', glowColor: GLOW_COLORS.Ghost },
  ]);
});

test('picking a character picks all of its parts', async () => {
  await editSecondPumpkin();

  await press('Character: Fang', 'radio');

  expect(stageScene().faces[1]).toEqual(CHARACTERS.Fang);
});

test("size and position move the face on the show's stage", async () => {
  await editSecondPumpkin();
  const { x, y, size } = secondPlacement();

  slide('Size', 0);
  slide('Left and right', 0.25);
  slide('Up and down', 0.75);
  await press('Back');

  expect(secondPlacement()).toMatchObject({ size: size / 2, x: x - 480, y: y + 270 });
});

test('a screen reader steps a slider, and reads its new value', async () => {
  await editSecondPumpkin();
  const slider = screen.getByRole('adjustable', { name: 'Left and right' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ text: '1% right' });
});

test('reset puts a moved face back in its spot', async () => {
  await editSecondPumpkin();
  const spot = secondPlacement();
  slide('Size', 1);

  await press('Reset');

  expect(secondPlacement()).toEqual(spot);
});

test('tapping another face moves on to carving that one', async () => {
  await editSecondPumpkin();

  await press('Edit pumpkin 1');

  expect(screen.getByText('Carve pumpkin 1')).toBeOnTheScreen();
});

describe('with a porch', () => {
  async function project() {
    await press('Back');
    await press('Projector');
    await screen.findByLabelText('Exit');
  }

  test('size and position reach the projector', async () => {
    await editSecondPumpkin(porchOf(3));

    slide('Size', 0);
    slide('Up and down', 0.75);
    await project();

    expect(secondPlacement()).toMatchObject({ size: 120, x: 500, y: 810 });
  });

  test('a new carving reaches the projector', async () => {
    await editSecondPumpkin(porchOf(3));

    await press('Character: Pip', 'radio');
    await project();

    expect(stageScene().faces[1]).toEqual(CHARACTERS.Pip);
  });

  test('on a mirrored porch, left is left as it is seen', async () => {
    await editSecondPumpkin(porchOf(3, { mirrored: true }));

    slide('Left and right', 0.25);

    expect(secondPlacement().x).toBe(500 + 480);
  });

  test("carving a show's own faces leaves the projected porch as it is", async () => {
    await openShow({ pumpkinCount: 6, porch: porchOf(3) });
    await press(/^More,/);
    const ownFaces = await screen.findByRole('switch', { name: 'Own faces for videos' });
    await act(async () => fireEvent(ownFaces, 'valueChange', true));

    await press('Edit pumpkin 6');
    await press('Edit pumpkin 1');
    await press('Character: Pip', 'radio');
    await project();

    expect(stageScene()).toMatchObject(porchOf(3));
  });

  test('reset goes back to where the pumpkin was aligned', async () => {
    await editSecondPumpkin(porchOf(3));
    slide('Left and right', 0);

    await press('Reset');

    expect(stageScene().layout).toEqual(porchOf(3).layout);
  });
});
