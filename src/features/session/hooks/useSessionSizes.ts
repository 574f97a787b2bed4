import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/shared/math';
import { space } from '@/theme/spacing';

/** The sizes in the Session screen's components are for a window of this size. */
const DRAWN_FOR = { short: 390, long: 780 };
const BORDER_WIDTH = 10;
const SCREEN_CORNER = 48;
const PANEL_SHARE_IN_LANDSCAPE = 0.42;
const FINISH_WIDTH = 128;

interface SessionSizes {
  landscape: boolean;
  scale: number;
  border: { borderWidth: number; borderRadius: number };
  /** Clear of the border, the notch and the system's bars. */
  padding: Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number>;
  /** The width of the scoreboard and of the banner. */
  panelWidth: number;
  /** The scoreboard's two columns: the count, and the minutes over Finish. */
  countWidth: number;
  finishWidth: number;
}

export function useSessionSizes(): SessionSizes {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const landscape = width > height;
  const [short, long] = landscape ? [height, width] : [width, height];
  const scale = clamp(Math.min(short / DRAWN_FOR.short, long / DRAWN_FOR.long), 0.7, 1.6);
  const borderWidth = Math.round(BORDER_WIDTH * scale);
  const clear = (inset: number) => Math.max(inset, borderWidth + space.sm);
  const inner = width - clear(insets.left) - clear(insets.right);
  const panelWidth = landscape ? Math.round(inner * PANEL_SHARE_IN_LANDSCAPE) : inner;
  const finishWidth = Math.round(FINISH_WIDTH * scale);
  return {
    landscape,
    scale,
    // A phone with a home bar has a rounded screen, which would cut off a square border's corners.
    border: { borderWidth, borderRadius: insets.bottom > 0 ? SCREEN_CORNER : 0 },
    padding: {
      paddingTop: clear(insets.top),
      paddingRight: clear(insets.right),
      paddingBottom: clear(insets.bottom),
      paddingLeft: clear(insets.left),
    },
    panelWidth,
    countWidth: panelWidth - finishWidth - space.sm,
    finishWidth,
  };
}
