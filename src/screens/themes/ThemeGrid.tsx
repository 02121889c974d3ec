import {useCallback} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {Theme} from '../../domain/theme';
import {useActiveTheme} from '../../services/activeTheme';
import {useData} from '../../services/hooks';
import {GUTTER, SPACING} from '../../theme/dimensions';
import {RecyclingList} from '../shared/RecyclingList';
import {useTabScreenWidth} from '../shared/useTabScreenWidth';
import {ThemeCard} from './ThemeCard';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 168;
const COLUMN_GAP = SPACING.md;

/** Each column includes half a gap on both sides. */
const SIDE_PADDING = GUTTER - COLUMN_GAP / 2;

const getThemeId = (theme: Theme) => theme.id;

interface ThemeGridProps {
  themes: readonly Theme[];
  onOpenTheme(themeId: string): void;
}

export function ThemeGrid({themes, onOpenTheme}: ThemeGridProps) {
  const {fontScale} = useWindowDimensions();
  const screenWidth = useTabScreenWidth();
  const activeThemeId = useActiveTheme().id;
  const isPro = useData(({settings}) => settings.isPro);

  const gridWidth = screenWidth - 2 * SIDE_PADDING;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
  const cardSize = Math.floor(gridWidth / columnCount - COLUMN_GAP);

  const renderCard = useCallback(
    ({item}: {item: Theme}) => (
      <ThemeCard
        theme={item}
        size={cardSize}
        isActive={item.id === activeThemeId}
        isPro={isPro}
        onPress={onOpenTheme}
      />
    ),
    [cardSize, activeThemeId, isPro, onOpenTheme],
  );

  return (
    <RecyclingList
      data={themes}
      numColumns={columnCount}
      keyExtractor={getThemeId}
      renderItem={renderCard}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SIDE_PADDING, paddingTop: SPACING.sm},
});
