import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {ChoiceRow} from '../../components/ChoiceRow';
import type {InstalledApp} from '../../device/Apps';
import {filterBySearch} from '../../domain/search';
import {SPACING} from '../../theme/dimensions';
import {RecyclingList} from '../shared/RecyclingList';
import {AppIcon} from './AppIcon';
import {ListMessage} from './ListMessage';
import type {ListedApp} from './useInstalledApps';

export interface AppSelectionProps {
  selectedPackageNames: readonly string[];
  /** Called for a selected app too, so that a multiple selection can drop it. */
  onPressApp(app: InstalledApp): void;
  isMultiSelect?: boolean;
  /** Lists games before the other apps, and marks them. */
  isGamesFirst?: boolean;
}

interface AppListProps extends AppSelectionProps {
  apps: readonly ListedApp[];
  query: string;
}

function moveGamesFirst(apps: ListedApp[]): ListedApp[] {
  return [...apps.filter(app => app.isGame), ...apps.filter(app => !app.isGame)];
}

export function AppList({
  apps,
  query,
  selectedPackageNames,
  onPressApp,
  isMultiSelect = false,
  isGamesFirst = false,
}: AppListProps) {
  const matchingApps = useMemo(() => {
    const matches = filterBySearch(apps, query);
    return isGamesFirst ? moveGamesFirst(matches) : matches;
  }, [apps, query, isGamesFirst]);

  if (matchingApps.length === 0) {
    return apps.length === 0 ? (
      <ListMessage icon="grid" title="No apps yet" message="Apps you install appear here." />
    ) : (
      <ListMessage icon="search" title="No apps found" message="Try a different name." />
    );
  }
  return (
    <RecyclingList
      data={matchingApps}
      keyExtractor={app => app.packageName}
      renderItem={({item: app}) => (
        <ChoiceRow
          title={app.label}
          subtitle={isGamesFirst && app.isGame ? 'Game' : undefined}
          leading={<AppIcon uri={app.iconUri} />}
          isSelected={selectedPackageNames.includes(app.packageName)}
          isMultiSelect={isMultiSelect}
          onPress={() => onPressApp(app)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({content: {paddingBottom: SPACING.sm}});
