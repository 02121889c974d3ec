import {Feather} from '@react-native-vector-icons/feather/static';
import {memo} from 'react';
import type {IconName} from '../domain/icon';
import {useColors} from '../theme/ColorsContext';
import {isLucideIcon, LUCIDE_ICONS} from './lucideIcons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the label. It ignores the system font scale. */
export const Icon = memo(function DecorativeIcon({name, size = 20, color}: IconProps) {
  const colors = useColors();
  const glyphColor = color ?? colors.text;

  if (isLucideIcon(name)) {
    const Glyph = LUCIDE_ICONS[name];
    return <Glyph aria-hidden size={size} color={glyphColor} />;
  }
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={glyphColor}
      style={{width: size, height: size, lineHeight: size}}
    />
  );
});
