import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomFade} from '../../../components/BottomFade';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SearchField} from '../../../components/SearchField';
import type {TilePlacement} from '../../../domain/layout';
import {listGallerySections} from '../../../domain/layoutEditing/tileGallery';
import {TILE_KEYS} from '../../../domain/tileKeys';
import {GUTTER, MAX_CONTENT_WIDTH, SPACING} from '../../../theme/dimensions';
import {ActivePanelStyle} from '../ActivePanelStyle';
import type {LayoutEditor} from '../useLayoutEditor';
import {GallerySection} from './GallerySection';

const WIDE_GALLERY_WIDTH = 480;

interface TileGalleryProps {
  editor: LayoutEditor;
  onPressTile(tile: TilePlacement): void;
  onShowAllApps(): void;
}

export function TileGallery({editor, onPressTile, onShowAllApps}: TileGalleryProps) {
  const {layout, installedApps} = editor;
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const width = Math.min(frame.width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  // A page this tall holds any section whole.
  const grid = {gridCols: width < WIDE_GALLERY_WIDTH ? 4 : 6, gridRows: TILE_KEYS.length};
  const apps = installedApps.status === 'ready' ? installedApps.apps : [];
  const sections = listGallerySections(layout, apps, query);

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search tiles" value={query} onChangeText={setQuery} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {query === '' && (
          <RowGroup>
            <Row
              icon="grid"
              title="Choose an app"
              subtitle="Open any app from your panel"
              hasChevron
              onPress={onShowAllApps}
            />
          </RowGroup>
        )}
        <ActivePanelStyle grid={grid} width={width}>
          {sections.map(section => (
            <GallerySection
              key={section.title}
              {...section}
              editor={editor}
              onPressTile={onPressTile}
            />
          ))}
        </ActivePanelStyle>
        {sections.length === 0 && (
          <EmptyState
            icon="search"
            title="Nothing found"
            message="No tile or app has that name."
            action={{title: 'Choose an app', onPress: onShowAllApps}}
          />
        )}
      </ScrollView>
      <BottomFade />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: GUTTER, paddingBottom: SPACING.sm},
  content: {gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg},
});
