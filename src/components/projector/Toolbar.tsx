import { StyleSheet, View } from 'react-native';

import { Caption } from './Caption';
import { BUTTON, type ProjectorAction, ToolButton } from './ToolButton';
import { useClearSpot, useFaceBoxes } from './useClearSpot';
import type { Layout } from '../../show/layout';

/** On a crowded stage something must be covered, but never what is being worked with. */
const IN_USE = 1000;

interface Props {
  layout: Layout;
  /** The pumpkin that is being aligned. */
  chosen?: number;
  actions: ProjectorAction[];
  /** Keeps room for this many buttons, so that it stays put when its actions change. */
  slots?: number;
  /** The caption. Empty lines are left out. */
  lines?: (string | null | undefined | false)[];
}

/** All that the projector shows but the faces: dim buttons and a caption, wherever the faces aren't. */
export function Toolbar({ layout, chosen, actions, slots = actions.length, lines = [] }: Props) {
  const faces = useFaceBoxes(layout).map((box, index) =>
    index + 1 === chosen ? { ...box, weight: IN_USE } : box,
  );
  const sizes = [1, 2, 3, 4, 6, 8].map((mostRows) => {
    const columns = Math.max(1, Math.ceil(slots / mostRows));
    return { width: columns * BUTTON.width, height: Math.ceil(slots / columns) * BUTTON.height };
  });
  const spot = useClearSpot(sizes, faces);
  const caption = lines.flatMap((line) => line || []);

  return (
    <>
      {caption.length > 0 && (
        <Caption
          lines={caption}
          beside={spot}
          obstacles={[...faces, { ...spot, weight: IN_USE }]}
        />
      )}
      <View testID="toolbar" style={[styles.buttons, spot]}>
        {actions.map((action, index) => (
          <ToolButton key={index} {...action} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    pointerEvents: 'box-none',
  },
});
