import { StyleSheet, View } from 'react-native';

import type { Layout } from '../../../library/records/layout';
import { SliderField } from '../../../ui/SliderField';
import { SwitchField } from '../../../ui/SwitchField';
import { space } from '../../../ui/theme';
import { PROJECTOR_HELP } from '../../projector/help';
import { type Align, change } from './alignment';
import { Panel } from './Panel';

/** Any dimmer, and the faces couldn't be seen to be brightened again. */
const MIN_BRIGHTNESS = 0.2;
const STEP = 0.05;

const percent = (share: number) => `${Math.round(share * 100)}%`;

export function LightFields({ layout, align }: { layout: Layout; align: Align }) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.slider}>
        <SliderField
          help={PROJECTOR_HELP.brightness}
          value={layout.brightness}
          min={MIN_BRIGHTNESS}
          max={1}
          step={STEP}
          format={percent}
          onChange={(brightness) => align((now) => change(now, { brightness }, 'brightness'))}
        />
      </View>
      <View style={styles.slider}>
        <SliderField
          help={PROJECTOR_HELP.glow}
          value={layout.glow}
          min={0}
          max={1}
          step={STEP}
          format={percent}
          onChange={(glow) => align((now) => change(now, { glow }, 'glow'))}
        />
      </View>
      <View style={styles.switch}>
        <SwitchField
          help={PROJECTOR_HELP.mirror}
          value={layout.mirrored}
          onChange={(mirrored) => align((now) => change(now, { mirrored }))}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    flexWrap: 'wrap',
    columnGap: space.xl,
    paddingHorizontal: space.l,
  },
  slider: { flexGrow: 1, flexBasis: 190 },
  switch: { flexBasis: 160 },
});
