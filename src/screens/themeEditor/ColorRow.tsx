import {Row} from '../../components/Row';
import {useHasLargeText} from '../../components/useHasLargeText';
import type {Theme} from '../../domain/theme';
import {ColorDot} from './ColorDot';
import {getColorField, type ColorKey} from './colorField';

interface ColorRowProps {
  theme: Theme;
  colorKey: ColorKey;
  onPress(colorKey: ColorKey): void;
}

export function ColorRow({theme, colorKey, onPress}: ColorRowProps) {
  const hasLargeText = useHasLargeText();
  const field = getColorField(theme, colorKey);
  return (
    field && (
      <Row
        leading={<ColorDot color={field.color} />}
        title={field.title}
        subtitle={hasLargeText ? field.color : undefined}
        value={hasLargeText ? undefined : field.color}
        hasChevron
        onPress={() => onPress(colorKey)}
      />
    )
  );
}
