import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SegmentedControl} from '../../components/SegmentedControl';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {BackgroundControls} from './BackgroundControls';
import {ColorControls} from './ColorControls';
import {getColorField, type ColorKey} from './colorField';
import {ColorPicker} from './colorPicker/ColorPicker';
import {ShapeControls} from './ShapeControls';
import type {ThemeDraft} from './useThemeDraft';

const TABS = [
  {value: 'background', title: 'Background'},
  {value: 'shape', title: 'Shape'},
  {value: 'colors', title: 'Colors'},
] as const;
type Tab = (typeof TABS)[number]['value'];

/** The color picker replaces the tabs instead of opening a sheet, which would dim the preview. */
export function EditorControls({draft}: {draft: ThemeDraft}) {
  const [tab, setTab] = useState<Tab>('background');
  const [pickerKey, setPickerKey] = useState<ColorKey | null>(null);
  const pickerField = pickerKey === null ? null : getColorField(draft.theme, pickerKey);

  if (pickerField) {
    return (
      <ColorPicker
        title={pickerField.title}
        color={pickerField.color}
        onChange={color => draft.edit(pickerField.createEdits(color))}
        onClose={() => setPickerKey(null)}
      />
    );
  }
  return (
    <>
      <SegmentedControl<Tab> label="Theme settings" options={TABS} value={tab} onChange={setTab} />
      <ScrollView key={tab} style={styles.scrollView}>
        {tab === 'background' && <BackgroundControls draft={draft} onPickColor={setPickerKey} />}
        {tab === 'shape' && <ShapeControls draft={draft} />}
        {tab === 'colors' && <ColorControls draft={draft} onPickColor={setPickerKey} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({scrollView: {marginTop: SPACING.sm, borderRadius: RADIUS.card}});
