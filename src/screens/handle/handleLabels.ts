import type {HandleConfig, HandleSide, HandleSize} from '../../domain/handle';

export const SIDE_NAMES: Record<HandleSide, string> = {left: 'Left', right: 'Right'};

export const SIZE_NAMES: Record<HandleSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

/** For example, "Right edge, medium". */
export function describeHandle({side, size}: Pick<HandleConfig, 'side' | 'size'>): string {
  return `${SIDE_NAMES[side]} edge, ${SIZE_NAMES[size].toLowerCase()}`;
}
