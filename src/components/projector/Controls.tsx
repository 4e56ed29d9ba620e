import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';

import { Caption } from './Caption';
import { PROJECTOR_HELP } from './help';
import { Toolbar } from './Toolbar';
import type { ProjectorAction } from './ToolButton';
import { useFaceBoxes } from './useClearSpot';
import { useControls } from './useControls';
import { useHelp } from './useHelp';
import type { Navigation } from '../../screens/routes';
import type { Layout } from '../../show/layout';
import { ignoringDoubleTaps } from '../../ui/doubleTaps';
import { useNotice } from '../../ui/Notices';
import { useApp } from '../app/useApp';
import { useSingle } from '../app/useStored';
import { useFreeTimeLeft } from '../playback/FreeTimeLeft';

interface Props {
  layout: Layout;
  minuteId: string;
  playing: boolean;
  caption?: string;
  actions: ProjectorAction[];
  onTap?: () => void;
}

/** Comes and goes with a tap anywhere, the free time and a failed save's warning too. */
export function Controls({ layout, minuteId, playing, caption, actions, onTap }: Props) {
  const navigation = useNavigation<Navigation>();
  const help = useHelp(
    PROJECTOR_HELP.controls,
    PROJECTOR_HELP.mirroring,
    PROJECTOR_HELP.doNotDisturb,
  );
  const { visible, toggle, prolong } = useControls(playing, help.text !== undefined);
  const timeLeft = useFreeTimeLeft(minuteId);
  const saveFailed = useSingle(useApp().library.saveFailed);
  const notice = useNotice();
  const faces = useFaceBoxes(layout);

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice);
  }, [notice]);

  const buttons = actions.map((action) => ({
    ...action,
    onPress() {
      help.close();
      prolong();
      action.onPress();
    },
  }));
  if (timeLeft) {
    const onPress = () => navigation.navigate('Unlock');
    buttons.push({ icon: 'lock-open-variant-outline', label: 'Unlock', onPress });
  }
  const status = [
    notice,
    caption,
    timeLeft && `${timeLeft} of free play left`,
    saveFailed && "Your changes aren't saved yet. Free up some space.",
  ];

  function tap() {
    help.close();
    if (onTap && !visible) onTap();
    else toggle('tap');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={visible ? 'Hide controls' : 'Show controls'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => toggle('screenReader')}
        onPress={ignoringDoubleTaps(tap)}
        style={StyleSheet.absoluteFill}
      />
      {visible && (
        <Toolbar
          layout={layout}
          actions={[...buttons, help.action]}
          lines={help.text ? [help.text] : status}
        />
      )}
      {!visible && notice !== '' && <Caption lines={[notice]} obstacles={faces} />}
    </>
  );
}
