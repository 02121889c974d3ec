import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SegmentedControl} from '../../components/SegmentedControl';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {BackgroundControls} from './BackgroundControls';
import {ColorControls} from './ColorControls';
import type {ColorField, ColorKey} from './colorField';
import {ColorPicker} from './colorPicker/ColorPicker';
import {ShapeControls} from './ShapeControls';
import type {ThemeDraft} from './useThemeDraft';

const TABS = [
  {value: 'background', title: 'Background'},
  {value: 'shape', title: 'Shape'},
  {value: 'colors', title: 'Colors'},
] as const;
type Tab = (typeof TABS)[number]['value'];

interface EditorControlsProps {
  draft: ThemeDraft;
  /** The color that the picker shows, or null for the tabs. */
  pickerField: ColorField | null;
  onPickColor(colorKey: ColorKey | null): void;
}

/** The color picker replaces the tabs instead of opening a sheet, which would dim the preview. */
export function EditorControls({draft, pickerField, onPickColor}: EditorControlsProps) {
  const [tab, setTab] = useState<Tab>('background');

  if (pickerField) {
    return (
      <ColorPicker
        title={pickerField.title}
        color={pickerField.color}
        onChange={color => draft.edit(pickerField.createEdits(color))}
        onClose={() => onPickColor(null)}
      />
    );
  }
  return (
    <>
      <SegmentedControl<Tab> label="Theme settings" options={TABS} value={tab} onChange={setTab} />
      <ScrollView key={tab} persistentScrollbar style={styles.scrollView}>
        {tab === 'background' && <BackgroundControls draft={draft} onPickColor={onPickColor} />}
        {tab === 'shape' && <ShapeControls draft={draft} />}
        {tab === 'colors' && <ColorControls draft={draft} onPickColor={onPickColor} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({scrollView: {marginTop: SPACING.sm, borderRadius: RADIUS.card}});
