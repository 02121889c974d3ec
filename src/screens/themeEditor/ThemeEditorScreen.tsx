import {StyleSheet} from 'react-native';
import {findTheme} from '../../domain/themes/resolveTheme';
import {PanelPreview} from '../../panel/PanelPreview';
import {useActiveTheme} from '../../services/activeTheme';
import {useData, useDeviceState} from '../../services/hooks';
import type {ScreenProps} from '../routes';
import {StackScreen} from '../shared/StackScreen';

export function ThemeEditorScreen({route}: ScreenProps<'ThemeEditor'>) {
  const activeTheme = useActiveTheme();
  const savedThemes = useData(data => data.themes);
  const wallpaperColors = useDeviceState(({wallpaper}) => wallpaper?.colors ?? null);
  const {themeId = activeTheme.id} = route.params;
  const theme = findTheme(themeId, {savedThemes, wallpaperColors}) ?? activeTheme;

  return (
    <StackScreen title={theme.name} isScrollable={false}>
      <PanelPreview theme={theme} style={styles.preview} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({preview: {flex: 1}});
