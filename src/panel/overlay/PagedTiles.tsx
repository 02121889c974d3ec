import {useMemo, useState} from 'react';
import {packTiles} from '../../domain/packTiles';
import {useData} from '../../services/hooks';
import {EmptyPanel} from '../EmptyPanel';
import {PanelGrid} from '../PanelGrid';

/** The stored layout. The panel reopens on the page that it was left on. */
export function PagedTiles() {
  const layout = useData(data => data.layout);
  const tiles = useMemo(() => packTiles(layout.tiles, layout), [layout]);
  const [pageIndex, setPageIndex] = useState(0);
  if (tiles.length === 0) {
    return <EmptyPanel />;
  }
  return <PanelGrid tiles={tiles} pageIndex={pageIndex} onPageChange={setPageIndex} />;
}
