import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RoundButton } from '../../../ui/RoundButton';
import { radius, space, TOUCH_SIZE } from '../../../ui/theme';
import type { Align, Alignment } from './alignment';
import { PumpkinBadge } from './FaceOutline';
import { LightFields } from './LightFields';
import { NUDGE_TOOLS, type NudgeTool } from './nudges';
import { Panel } from './Panel';
import { ToolButton } from './ToolButton';

export function AlignTools({ alignment, align }: { alignment: Alignment; align: Align }) {
  const { layout, pumpkin } = alignment;
  const [tool, setTool] = useState<NudgeTool | 'light'>(NUDGE_TOOLS[0]);
  const next = (pumpkin % layout.placements.length) + 1;

  return (
    <View style={styles.tools}>
      {tool === 'light' && <LightFields layout={layout} align={align} />}
      <View style={styles.row}>
        <Panel style={styles.panel}>
          <TouchableRipple
            borderless
            role="button"
            aria-label={`Pumpkin ${pumpkin}. Choose the next`}
            onPress={() => align((now) => ({ ...now, pumpkin: next }))}
            style={styles.chooser}
          >
            <PumpkinBadge pumpkin={pumpkin} />
          </TouchableRipple>
          {NUDGE_TOOLS.map((each) => (
            <ToolButton
              key={each.label}
              icon={each.icon}
              label={each.label}
              chosen={each === tool}
              onPress={() => setTool(each)}
            />
          ))}
          <ToolButton
            icon="brightness-6"
            label="Light"
            chosen={tool === 'light'}
            onPress={() => setTool('light')}
          />
        </Panel>
        {tool !== 'light' && (
          <Panel style={styles.panel}>
            {tool.nudges.map(({ icon, label, by }) => (
              <RoundButton
                key={label}
                icon={icon}
                label={label}
                onPress={() => align((now) => tool.apply(now, by))}
              />
            ))}
          </Panel>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.s, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  panel: { padding: space.xs },
  chooser: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
