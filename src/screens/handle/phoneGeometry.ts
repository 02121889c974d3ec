import {HANDLE_HEIGHTS_DP, type HandleConfig} from '../../domain/handle';

/** The illustrated phone's display, in its own dp. */
export const PHONE = {width: 360, height: 740, statusBarHeight: 40, navigationBarHeight: 24};

/** Wider than the real 7 dp, which would be a hairline at the illustration's scale. */
const HANDLE_WIDTH = 17;
const HANDLE_MARGIN = 6;

/** Mirrors `computeHandleFrame` in HandleFrame.kt. */
export function getHandleRect({side, size, positionPct, edgeInsetDp}: HandleConfig) {
  const height = HANDLE_HEIGHTS_DP[size];
  const usableHeight = PHONE.height - PHONE.statusBarHeight - PHONE.navigationBarHeight;
  const edgeOffset = HANDLE_MARGIN + edgeInsetDp;
  return {
    x: side === 'left' ? edgeOffset : PHONE.width - edgeOffset - HANDLE_WIDTH,
    y: PHONE.statusBarHeight + ((usableHeight - height) * positionPct) / 100,
    width: HANDLE_WIDTH,
    height,
  };
}
