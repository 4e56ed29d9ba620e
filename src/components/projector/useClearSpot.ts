import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Box, clearestSpot, isSameBox, type Obstacle } from './clearSpot';
import { faceBoxes } from './faceFrames';
import type { Layout } from '../../show/layout';
import type { Size } from '../../stage/layout';

/** Where the faces of a full-screen stage are. */
export function useFaceBoxes(layout: Layout): Box[] {
  return faceBoxes(layout, useWindowDimensions());
}

/** The place in the screen's safe area where one of these sizes covers the least. */
export function useClearSpot(sizes: Size[], obstacles: Obstacle[], beside?: Box): Box {
  const { width, height } = useWindowDimensions();
  const { left, top, right, bottom } = useSafeAreaInsets();
  const room = { left, top, width: width - left - right, height: height - top - bottom };

  const [current, setCurrent] = useState<Box>();
  const spot = clearestSpot(sizes, { room, obstacles, beside, current });
  if (!current || !isSameBox(spot, current)) setCurrent(spot);
  return spot;
}
