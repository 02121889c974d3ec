import {useDeferredValue} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {useCenteredSelection} from '../../components/useCenteredSelection';

const TYPICAL_CHIP_WIDTH = 72;

interface ChoiceChipsProps<Value extends string> {
  label: string;
  values: readonly Value[];
  titles: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** One line of radio chips that scrolls the selected one into view. */
export function ChoiceChips<Value extends string>({
  label,
  values,
  titles,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  const {scrollViewRef, onViewportLayout, onItemLayout} = useCenteredSelection(value);
  const {width} = useWindowDimensions();
  // The chips beyond the window's edge mount in a background render.
  const initialCount = values.indexOf(value) + Math.ceil(width / TYPICAL_CHIP_WIDTH);
  const chipCount = useDeferredValue(Infinity, initialCount);

  return (
    <View onLayout={onViewportLayout}>
      <ChipRow label={label} isScrollable scrollViewRef={scrollViewRef}>
        {values.slice(0, chipCount).map(option => (
          <View key={option} onLayout={event => onItemLayout(option, event)}>
            <Chip
              title={titles[option]}
              isSelected={option === value}
              onPress={() => onChange(option)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}
