import { StyleSheet } from 'react-native';

import { type Align, change, type Light } from './alignment';
import { PROJECTOR_HELP } from './help';
import { Panel } from './Panel';
import type { Layout } from '../../show/layout';
import { SliderField } from '../../ui/SliderField';
import { space } from '../../ui/theme';

/** Any dimmer, and the faces would look switched off. */
const LEAST = { brightness: 0.2, glow: 0 };
const STEP = 0.05;

const percent = (share: number) => `${Math.round(share * 100)}%`;

interface Props {
  light: Light;
  layout: Layout;
  align: Align;
}

export function LightSlider({ light, layout, align }: Props) {
  return (
    <Panel style={styles.panel}>
      <SliderField
        help={PROJECTOR_HELP[light]}
        value={layout[light]}
        min={LEAST[light]}
        max={1}
        step={STEP}
        format={percent}
        onChange={(value) => align((now) => change(now, { [light]: value }, light))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'column',
    alignItems: 'stretch',
    flexBasis: 216,
    flexGrow: 1,
    maxWidth: 320,
    paddingHorizontal: space.l,
  },
});
