import { act } from '@testing-library/react-native';

/** Lets this much sound play. */
export const listenFor = ({ audio }, ms) => act(() => audio.advance(ms));
