import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {filterThemes} from '../../domain/themes/filterThemes';
import {useData} from '../../services/hooks';
import {useDynamicTheme} from '../../services/themes/useDynamicTheme';
import type {TabParamList} from '../routes';
import {ScreenBody} from '../shared/ScreenBody';
import {TabScreen} from '../shared/TabScreen';
import {DynamicThemeCard} from './DynamicThemeCard';
import {ThemeFilterBar} from './ThemeFilterBar';
import {ThemeGrid} from './ThemeGrid';

export function ThemesScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Themes'>) {
  const navigation = useNavigation();
  const filter = route.params?.filter ?? 'all';
  const savedThemes = useData(data => data.themes);
  const dynamicTheme = useDynamicTheme();
  const themes = useMemo(
    () => filterThemes(filter, {savedThemes, dynamicTheme}),
    [filter, savedThemes, dynamicTheme],
  );

  const openTheme = useCallback(
    (themeId: string) => navigation.navigate('ThemeEditor', {themeId}),
    [navigation],
  );
  const createTheme = () => navigation.navigate('ThemeEditor', {});

  function renderContent() {
    if (filter === 'dynamic') {
      return (
        <ScreenBody>
          <DynamicThemeCard theme={dynamicTheme} onPress={() => openTheme(dynamicTheme.id)} />
        </ScreenBody>
      );
    }
    if (themes.length === 0) {
      return (
        <ScreenBody>
          <EmptyState
            icon="droplet"
            title="No themes of your own yet"
            message="Change any theme and save it, or import a code from a friend."
            action={{title: 'Create a theme', variant: 'filled', onPress: createTheme}}
          />
        </ScreenBody>
      );
    }
    return <ThemeGrid key={filter} themes={themes} onOpenTheme={openTheme} />;
  }

  return (
    <TabScreen
      title="Themes"
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="download"
            label="Import a theme"
            onPress={() => navigation.navigate('ThemeImport')}
          />
          <IconButton icon="plus" label="New theme" onPress={createTheme} />
        </>
      }
    >
      <ThemeFilterBar value={filter} onChange={next => tabNavigation.setParams({filter: next})} />
      {renderContent()}
    </TabScreen>
  );
}
