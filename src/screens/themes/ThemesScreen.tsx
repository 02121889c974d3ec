import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {createDynamicTheme} from '../../domain/themes/createDynamicTheme';
import {filterThemes} from '../../domain/themes/filterThemes';
import {useData, useDeviceState} from '../../services/hooks';
import type {TabParamList} from '../routes';
import {ScreenBody} from '../shared/ScreenBody';
import {TabScreen} from '../shared/TabScreen';
import {ThemeFilterBar} from './ThemeFilterBar';
import {ThemeGrid} from './ThemeGrid';

export function ThemesScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Themes'>) {
  const navigation = useNavigation();
  const filter = route.params?.filter ?? 'all';
  const savedThemes = useData(data => data.themes);
  const wallpaperColors = useDeviceState(({wallpaper}) => wallpaper?.colors ?? null);
  const dynamicTheme = useMemo(() => createDynamicTheme(wallpaperColors), [wallpaperColors]);
  const themes = useMemo(
    () => filterThemes(filter, {savedThemes, dynamicTheme}),
    [filter, savedThemes, dynamicTheme],
  );

  const openTheme = useCallback(
    (themeId: string) => navigation.navigate('ThemeEditor', {themeId}),
    [navigation],
  );
  const createTheme = () => navigation.navigate('ThemeEditor', {});

  return (
    <TabScreen
      title="Themes"
      isScrollable={false}
      actions={<IconButton icon="plus" label="New theme" onPress={createTheme} />}
    >
      <ThemeFilterBar value={filter} onChange={next => tabNavigation.setParams({filter: next})} />
      {themes.length > 0 ? (
        <ThemeGrid key={filter} themes={themes} onOpenTheme={openTheme} />
      ) : (
        <ScreenBody>
          <EmptyState
            icon="palette"
            title="No themes of your own yet"
            message="Change any theme and save it, or import a code from a friend."
            action={{title: 'Create a theme', variant: 'filled', onPress: createTheme}}
          />
        </ScreenBody>
      )}
    </TabScreen>
  );
}
