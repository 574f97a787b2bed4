import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** True on a phone as small as an iPhone SE, where what matters less has to make room. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
