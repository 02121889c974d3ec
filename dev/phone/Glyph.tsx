import {Icon} from '../../src/components/Icon';
import type {IconName} from '../../src/domain/icon';

/** One of the app's icons in the surrounding text color. */
export function Glyph({name, size = 20}: {name: IconName; size?: number}) {
  return <Icon name={name} size={size} color="currentColor" />;
}
