import {useIsFocused} from '@react-navigation/native';
import {colord, type HsvColor} from 'colord';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {useBackHandler} from '../../../components/useBackHandler';
import {formatHexColor} from '../../../domain/themes/color';
import {useColors} from '../../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../../theme/dimensions';
import {HexField} from './HexField';
import {HueSlider} from './HueSlider';
import {ShadeArea} from './ShadeArea';
import {Swatches} from './Swatches';

interface ColorPickerProps {
  title: string;
  color: string;
  onChange(color: string): void;
  /** Called for Done and for the system's Back. */
  onClose(): void;
}

export function ColorPicker({title, color, onChange, onClose}: ColorPickerProps) {
  const colors = useColors();
  useBackHandler(onClose, useIsFocused());
  // A gray or black hex color has no hue, so the thumbs follow the dragged HSV value instead.
  const [draggedHsv, setDraggedHsv] = useState<HsvColor | null>(null);
  const hsv =
    draggedHsv && formatHexColor(colord(draggedHsv)) === color ? draggedHsv : colord(color).toHsv();

  function handleHsvChange(newHsv: HsvColor) {
    setDraggedHsv(newHsv);
    onChange(formatHexColor(colord(newHsv)));
  }

  return (
    <ScrollView
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={[styles.card, {backgroundColor: colors.surface}]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.field}>
        <HexField
          label={title}
          color={color}
          onChange={onChange}
          trailing={<Button title="Done" variant="text" icon="check" isCompact onPress={onClose} />}
        />
      </View>
      <ShadeArea color={hsv} onChange={handleHsvChange} />
      <HueSlider hue={hsv.h} onChange={h => handleHsvChange({...hsv, h})} />
      <Swatches color={color} onSelect={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, overflow: 'hidden'},
  content: {flexGrow: 1, paddingBottom: SPACING.xs},
  field: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
