import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useSnackbar} from '../../components/useSnackbar';
import {applyDraft} from '../../domain/layoutEditing/layoutDraft';
import {useRuntime} from '../../services/hooks';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';
import {useSaveAction} from '../shared/useSaveAction';
import {ActivePanelStyle} from './ActivePanelStyle';
import {LayoutCanvas} from './canvas/LayoutCanvas';
import {EditorActions} from './EditorActions';
import {EditorFrame} from './EditorFrame';
import {EmptyLayout} from './EmptyLayout';
import {AddTileSheet} from './gallery/AddTileSheet';
import {GridSelector} from './GridSelector';
import {TileList} from './list/TileList';
import {OpeningControls} from './opening/OpeningControls';
import {OpeningPreview} from './opening/OpeningPreview';
import {EditorToolbar} from './toolbar/EditorToolbar';
import {useIsCompactEditor} from './useIsCompactEditor';
import type {LayoutEditor} from './useLayoutEditor';

type EditorView = 'canvas' | 'list' | 'opening';

export function EditorContent({editor}: {editor: LayoutEditor}) {
  const navigation = useNavigation();
  const {dataStore} = useRuntime();
  const showSnackbar = useSnackbar();
  const runSave = useSaveAction();
  const {discardDialog, leaveScreen} = useDiscardGuard(editor.hasChanges);
  const [view, setView] = useState<EditorView>('canvas');
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const hasTwoColumns = useHasTwoColumns();
  const isGridInToolbar = useIsCompactEditor() && !hasTwoColumns;
  const openGallery = () => setIsGalleryOpen(true);

  function saveDraft() {
    if (runSave(() => dataStore.commit(applyDraft(editor.draft, dataStore.getState().settings)))) {
      showSnackbar({text: 'Layout saved'});
      leaveScreen();
    }
  }

  function renderView() {
    if (view === 'opening') {
      return <OpeningPreview draft={editor.draft} />;
    }
    if (editor.layout.tiles.length === 0) {
      return <EmptyLayout onAddTile={openGallery} />;
    }
    return view === 'list' ? <TileList editor={editor} /> : <LayoutCanvas editor={editor} />;
  }

  function renderToolbar() {
    if (view === 'opening') {
      return <OpeningControls editor={editor} onClose={() => setView('canvas')} />;
    }
    return (
      <EditorToolbar
        editor={editor}
        isCanvasShown={view === 'canvas'}
        hasGridSelector={isGridInToolbar}
        onAddTile={openGallery}
        onEditOpening={() => setView('opening')}
      />
    );
  }

  return (
    <>
      <EditorFrame
        actions={
          <EditorActions
            editor={editor}
            isListShown={view === 'list'}
            onToggleList={() => setView(view === 'list' ? 'canvas' : 'list')}
          />
        }
        topControls={view !== 'opening' && !isGridInToolbar && <GridSelector editor={editor} />}
        bottomControls={renderToolbar()}
        buttons={
          <ButtonRow>
            <Button title="Cancel" onPress={navigation.goBack} />
            <Button title="Save" variant="filled" onPress={saveDraft} />
          </ButtonRow>
        }
      >
        <ActivePanelStyle grid={editor.layout}>{renderView()}</ActivePanelStyle>
      </EditorFrame>
      {isGalleryOpen && <AddTileSheet editor={editor} onClose={() => setIsGalleryOpen(false)} />}
      {discardDialog}
    </>
  );
}
