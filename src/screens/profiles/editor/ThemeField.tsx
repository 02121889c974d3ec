import {useMemo, useState} from 'react';
import {Row} from '../../../components/Row';
import {describeResult, SETTING_NAMES} from '../../../domain/profiles/describeReport';
import {getThemeOutcome} from '../../../domain/profiles/getThemeOutcome';
import {createDynamicTheme} from '../../../domain/themes/createDynamicTheme';
import {filterThemes} from '../../../domain/themes/filterThemes';
import {useData, useDeviceState} from '../../../services/hooks';
import {ThemeSheet} from './ThemeSheet';

interface ThemeFieldProps {
  themeId: string | null;
  onChange(themeId: string | null): void;
}

export function ThemeField({themeId, onChange}: ThemeFieldProps) {
  const [savedThemes, isPro] = useData(data => [data.themes, data.settings.isPro] as const);
  const wallpaperColors = useDeviceState(({wallpaper}) => wallpaper?.colors ?? null);
  const themes = useMemo(
    () => filterThemes('all', {savedThemes, dynamicTheme: createDynamicTheme(wallpaperColors)}),
    [savedThemes, wallpaperColors],
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const outcome = themeId === null ? 'applied' : getThemeOutcome(themeId, savedThemes, isPro);

  return (
    <>
      <Row
        icon="droplet"
        title={SETTING_NAMES.theme}
        subtitle={outcome === 'applied' ? undefined : describeResult({setting: 'theme', outcome})}
        value={themeId === null ? 'Leave' : themes.find(({id}) => id === themeId)?.name}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ThemeSheet
          themes={themes}
          selectedThemeId={themeId}
          isPro={isPro}
          onSelect={selectedId => {
            onChange(selectedId);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
