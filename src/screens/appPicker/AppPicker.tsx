import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SearchField} from '../../components/SearchField';
import {useColors} from '../../theme/ColorsContext';
import {CONTENT_COLUMN, GUTTER, SPACING} from '../../theme/dimensions';
import {AppList, type AppSelectionProps} from './AppList';
import {ListMessage} from './ListMessage';
import {useInstalledApps} from './useInstalledApps';

/**
 * A searchable list of the installed apps. It fills its parent: a `Sheet` with `isFullHeight`, or a
 * screen with `isScrollable={false}`.
 */
export function AppPicker(selectionProps: AppSelectionProps) {
  const colors = useColors();
  const installed = useInstalledApps();
  const [query, setQuery] = useState('');

  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        <SearchField label="Search apps" value={query} onChangeText={setQuery} />
      </View>
      {installed.status === 'loading' && (
        <ActivityIndicator aria-label="Loading apps" color={colors.text} style={styles.spinner} />
      )}
      {installed.status === 'error' && (
        <ListMessage
          icon="alert-circle"
          title="Couldn't load your apps"
          message="Android didn't return the list of apps."
          action={{title: 'Try again', onPress: installed.reload}}
        />
      )}
      {installed.status === 'ready' && (
        <AppList {...selectionProps} apps={installed.apps} query={query} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {...CONTENT_COLUMN, flex: 1},
  search: {paddingHorizontal: GUTTER, paddingBottom: SPACING.sm},
  spinner: {flex: 1},
});
