import type {HandleConfig} from '../../domain/handle';

/** The fields that Reset and its Undo replace: all except the list of games. */
export function getHandleSettings(config: HandleConfig): Omit<HandleConfig, 'hiddenInPackages'> {
  const {side, size, positionPct, opacityPct, edgeInsetDp, tapToOpen, cornerSwipe} = config;
  return {side, size, positionPct, opacityPct, edgeInsetDp, tapToOpen, cornerSwipe};
}
