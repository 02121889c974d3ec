import {THEME_FILTERS, type ThemeFilter} from '../../domain/themes/filterThemes';
import {STYLE_NAMES} from '../../domain/themes/themeLabels';
import {ChoiceChips} from './ChoiceChips';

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
    <ChoiceChips
      label="Filter themes"
      values={THEME_FILTERS}
      titles={FILTER_NAMES}
      value={value}
      onChange={onChange}
    />
  );
}
