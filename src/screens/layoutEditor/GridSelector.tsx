import {SegmentedControl} from '../../components/SegmentedControl';
import {GRIDS} from '../../domain/layout';
import {formatGrid} from '../../domain/layoutEditing/describeLayout';
import {changeGrid} from '../../domain/layoutEditing/editLayout';
import type {LayoutEditor} from './useLayoutEditor';

const OPTIONS = GRIDS.map(grid => ({
  value: formatGrid(grid),
  title: formatGrid(grid),
  label: `${grid.gridCols} columns, ${grid.gridRows} rows`,
}));

export function GridSelector({editor: {layout, editDraft}}: {editor: LayoutEditor}) {
  function selectGrid(value: string) {
    const grid = GRIDS.find(candidate => formatGrid(candidate) === value) ?? layout;
    editDraft({layout: changeGrid(layout, grid)});
  }

  return (
    <SegmentedControl
      label="Grid"
      options={OPTIONS}
      value={formatGrid(layout)}
      onChange={selectGrid}
    />
  );
}
