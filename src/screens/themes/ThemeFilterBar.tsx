import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {THEME_FILTERS, type ThemeFilter} from '../../domain/themes/filterThemes';
import {STYLE_NAMES} from '../../domain/themes/themeLabels';

const FILTER_NAMES: Record<ThemeFilter, string> = {
  all: 'All',
  dynamic: 'Dynamic',
  mine: 'My themes',
  ...STYLE_NAMES,
};

interface ThemeFilterBarProps {
  value: ThemeFilter;
  onChange(filter: ThemeFilter): void;
}

export function ThemeFilterBar({value, onChange}: ThemeFilterBarProps) {
  return (
    <ChipRow label="Filter themes" isScrollable>
      {THEME_FILTERS.map(filter => (
        <Chip
          key={filter}
          title={FILTER_NAMES[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
