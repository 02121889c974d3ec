import {EditorContent} from './EditorContent';
import {useLayoutEditor} from './useLayoutEditor';

/** Holds the editor above the content's own state, so that opening a sheet leaves it unchanged. */
export function LayoutEditorScreen() {
  const editor = useLayoutEditor();
  return <EditorContent editor={editor} />;
}
