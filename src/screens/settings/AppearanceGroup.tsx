import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/RowGroup';
import {SegmentedControl, type SegmentOption} from '../../components/SegmentedControl';
import {SwitchRow} from '../../components/SwitchRow';
import type {Appearance, Settings} from '../../domain/settings';
import {useData, useRuntime} from '../../services/hooks';
import {SPACING} from '../../theme/dimensions';
import {useSaveAction} from '../shared/useSaveAction';

const APPEARANCE_OPTIONS: readonly SegmentOption<Appearance>[] = [
  {value: 'system', title: 'System'},
  {value: 'light', title: 'Light'},
  {value: 'dark', title: 'Dark'},
];

export function AppearanceGroup() {
  const {dataStore} = useRuntime();
  const runSave = useSaveAction();
  const appearance = useData(({settings}) => settings.appearance);
  const hapticsEnabled = useData(({settings}) => settings.hapticsEnabled);

  function saveSettings(changes: Partial<Settings>) {
    runSave(() => dataStore.updateSettings(changes));
  }

  return (
    <RowGroup title="Look and feel">
      <View style={styles.appearance}>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={value => saveSettings({appearance: value})}
        />
      </View>
      <SwitchRow
        icon="vibrate"
        title="Haptic feedback"
        subtitle="In the panel and in the app"
        isOn={hapticsEnabled}
        onChange={isOn => saveSettings({hapticsEnabled: isOn})}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({appearance: {padding: SPACING.md}});
