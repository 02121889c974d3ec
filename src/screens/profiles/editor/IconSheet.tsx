import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {PressTarget} from '../../../components/PressTarget';
import {Sheet} from '../../../components/Sheet';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {type Profile, PROFILE_ICONS} from '../../../domain/profile';
import {useColors} from '../../../theme/ColorsContext';
import {RADIUS, SPACING} from '../../../theme/dimensions';

interface IconSheetProps {
  selectedIcon: Profile['icon'];
  onSelect(icon: Profile['icon']): void;
  onClose(): void;
}

export function IconSheet({selectedIcon, onSelect, onClose}: IconSheetProps) {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();

  return (
    <Sheet title="Icon" onClose={onClose}>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {PROFILE_ICONS.map(icon => {
          const isSelected = icon === selectedIcon;
          return (
            <PressTarget
              key={icon}
              role="radio"
              label={icon.replace('-', ' ')}
              aria-checked={isSelected}
              pressedScale={0.9}
              onPress={() => {
                onSelect(icon);
                onClose();
              }}
              style={[styles.cell, isShortWindow && styles.narrowCell]}
            >
              <View
                style={[styles.disc, {backgroundColor: isSelected ? colors.accent : colors.fill}]}
              >
                <Icon name={icon} size={24} color={isSelected ? colors.onAccent : colors.text} />
              </View>
            </PressTarget>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '25%', alignItems: 'center', paddingVertical: SPACING.sm},
  narrowCell: {width: '12.5%', minWidth: 64, flexGrow: 1},
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
