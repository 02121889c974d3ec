import {useMemo, useState} from 'react';
import {useData} from '../../services/hooks';
import {arrangeTiles} from '../arrangeTiles';
import {EmptyPanel} from '../EmptyPanel';
import {PanelGrid} from '../PanelGrid';
import {PanelScrollView} from '../PanelScrollView';
import {usePanelStyle} from '../PanelStyleContext';

/** The stored layout. The panel reopens on the page that it was left on. */
export function PagedTiles() {
  const {gridCols, gridRows} = usePanelStyle().metrics;
  const layout = useData(data => data.layout);
  const tiles = useMemo(
    () => arrangeTiles(layout.tiles, {gridCols, gridRows}),
    [layout, gridCols, gridRows],
  );
  const [pageIndex, setPageIndex] = useState(0);
  if (tiles.length === 0) {
    return (
      <PanelScrollView>
        <EmptyPanel />
      </PanelScrollView>
    );
  }
  return <PanelGrid isScrollable tiles={tiles} pageIndex={pageIndex} onPageChange={setPageIndex} />;
}
