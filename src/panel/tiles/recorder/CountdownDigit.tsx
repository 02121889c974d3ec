import {Animated, StyleSheet} from 'react-native';
import {useEntrance} from '../../overlay/useEntrance';
import {PanelText} from '../../parts/PanelText';

export function CountdownDigit({value}: {value: number}) {
  const entrance = useEntrance(-14);
  return (
    <Animated.View style={entrance}>
      <PanelText variant="display" style={styles.digit}>
        {value}
      </PanelText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({digit: {fontSize: 76, lineHeight: 88, fontWeight: '600'}});
