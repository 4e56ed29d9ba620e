import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Align, Alignment, Light } from './alignment';
import { LightSlider } from './LightSlider';
import { NUDGE_TOOLS, type NudgeTool } from './nudges';
import { Panel } from './Panel';
import { PumpkinBadge } from './PumpkinBadge';
import { ToolButton } from './ToolButton';
import { RoundButton } from '../../ui/RoundButton';
import { Tappable } from '../../ui/Tappable';
import { radius, space, TOUCH_SIZE } from '../../ui/theme';

interface LightTool {
  icon: string;
  label: string;
  light: Light;
}

const LIGHT_TOOLS: LightTool[] = [
  { icon: 'brightness-6', label: 'Light', light: 'brightness' },
  { icon: 'blur', label: 'Glow', light: 'glow' },
];

export function AlignTools({ alignment, align }: { alignment: Alignment; align: Align }) {
  const { layout, pumpkin } = alignment;
  const [tool, setTool] = useState<NudgeTool | LightTool>(NUDGE_TOOLS[0]);
  const next = (pumpkin % layout.placements.length) + 1;

  return (
    <View style={styles.tools}>
      <Panel style={styles.panel}>
        <Tappable
          repeats
          borderless
          role="button"
          aria-label={`Pumpkin ${pumpkin}. Choose the next`}
          onPress={() => align((now) => ({ ...now, pumpkin: next }))}
          style={styles.chooser}
        >
          <PumpkinBadge pumpkin={pumpkin} />
        </Tappable>
        {[...NUDGE_TOOLS, ...LIGHT_TOOLS].map((each) => (
          <ToolButton
            key={each.label}
            icon={each.icon}
            label={each.label}
            chosen={each === tool}
            onPress={() => setTool(each)}
          />
        ))}
      </Panel>
      {'light' in tool ? (
        <LightSlider key={tool.light} light={tool.light} layout={layout} align={align} />
      ) : (
        <Panel style={styles.panel}>
          {tool.nudges.map(({ icon, label, by }) => (
            <RoundButton
              repeats
              key={label}
              icon={icon}
              label={label}
              onPress={() => align((now) => tool.apply(now, by))}
            />
          ))}
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  panel: { alignSelf: 'flex-end', padding: space.xs },
  chooser: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
