import { render, screen } from '@testing-library/react-native';

import { LatestFrame } from './LatestFrame';
import { plainJpeg } from '../../../test/support/tinyFrames';

test('a frame is disposed of once the next has taken its place', () => {
  render(<LatestFrame jpeg={plainJpeg('black')} width={100} />);
  const dispose = jest.spyOn(
    screen.UNSAFE_getByProps({ width: 100, height: 100 }).props.image,
    'dispose',
  );

  screen.rerender(<LatestFrame jpeg={plainJpeg('white')} width={100} />);

  expect(dispose).toHaveBeenCalledTimes(1);
});
