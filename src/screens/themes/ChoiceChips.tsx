import {useEffect, useRef, useState, type ComponentRef} from 'react';
import {View, type ScrollView} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {useReducedMotion} from '../../components/useReducedMotion';

/** The distance, in dp, that stays visible before the selected chip. */
const LEADING_MARGIN = 180;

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
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const scrollOffset = Math.max(0, (offsets[value] ?? 0) - LEADING_MARGIN);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({x: scrollOffset, animated: !isMotionReduced});
  }, [scrollOffset, isMotionReduced]);

  return (
    <ChipRow label={label} isScrollable scrollViewRef={scrollViewRef}>
      {values.map(option => (
        <View
          key={option}
          onLayout={({nativeEvent: {layout}}) =>
            setOffsets(current => ({...current, [option]: layout.x}))
          }
        >
          <Chip
            title={titles[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
