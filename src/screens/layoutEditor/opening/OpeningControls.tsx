import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl, type SegmentOption} from '../../../components/SegmentedControl';
import {useBackHandler} from '../../../components/useBackHandler';
import type {OpenAnimation, PanelPosition} from '../../../domain/settings';
import {SPACING} from '../../../theme/dimensions';
import type {LayoutEditor} from '../useLayoutEditor';

const POSITION_OPTIONS: SegmentOption<PanelPosition>[] = [
  {value: 'top', title: 'Top'},
  {value: 'center', title: 'Center'},
  {value: 'bottom', title: 'Bottom'},
];

const ANIMATION_OPTIONS: SegmentOption<OpenAnimation>[] = [
  {value: 'slide', title: 'Slide'},
  {value: 'fade', title: 'Fade'},
  {value: 'zoom', title: 'Zoom'},
  {value: 'bounce', title: 'Bounce'},
];

interface OpeningControlsProps {
  editor: LayoutEditor;
  /** Also called for the system's Back. */
  onClose(): void;
}

export function OpeningControls({editor: {draft, editDraft}, onClose}: OpeningControlsProps) {
  useBackHandler(onClose, useIsFocused());

  return (
    <>
      <View style={styles.row}>
        <View style={styles.position}>
          <SegmentedControl
            label="Position"
            options={POSITION_OPTIONS}
            value={draft.panelPosition}
            onChange={panelPosition => editDraft({panelPosition})}
          />
        </View>
        <IconButton icon="check" label="Back to tiles" variant="tonal" onPress={onClose} />
      </View>
      <SegmentedControl
        label="Animation"
        options={ANIMATION_OPTIONS}
        value={draft.openAnimation}
        onChange={openAnimation => editDraft({openAnimation})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.xs},
  position: {flex: 1},
});
