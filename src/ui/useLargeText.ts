import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is so large that what shares a line may need two. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.1;
}
