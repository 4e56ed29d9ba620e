import { useState } from 'react';
import { ActionButton } from '../../ui/ActionButton';
import { Screen } from '../../ui/Screen';
import { SliderField } from '../../ui/SliderField';
import { CastFields } from '../shared/CastFields';
import { CAST_HELP } from '../shared/castHelp';
import { Canvas, Circle } from '@shopify/react-native-skia';
import { useSharedValue } from 'react-native-reanimated';
export function LibraryScreen() {
  const [cast, setCast] = useState({ pumpkinCount: 1, shareMode: 'auto' as const });
  const r = useSharedValue(30);
  return (
    <Screen
      title="Singing Pumpkins"
      stage={
        <Canvas style={{ height: 100 }}>
          <Circle cx={50} cy={50} r={r} color="orange" />
        </Canvas>
      }
      footer={<ActionButton emphasis="main" icon="plus" label="New Show" onPress={() => {}} />}
    >
      <CastFields cast={cast} onChange={(c) => setCast({ ...cast, ...c } as typeof cast)} />
      <SliderField
        help={CAST_HELP.pumpkins}
        value={2}
        min={0}
        max={5}
        step={1}
        format={String}
        onChange={() => {}}
      />
    </Screen>
  );
}
