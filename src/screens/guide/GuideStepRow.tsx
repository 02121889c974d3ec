import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {StepNumber} from '../../components/StepNumber';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {getStepIntents, type GuideStep} from '../../domain/makerGuides';
import {SPACING} from '../../theme/dimensions';
import {useDeviceAction} from '../shared/useDeviceAction';

export function GuideStepRow({step, stepNumber}: {step: GuideStep; stepNumber: number}) {
  const {intents} = useDevice();
  const runDeviceAction = useDeviceAction();

  function openPage() {
    runDeviceAction(
      intents.startActivity(getStepIntents(step)),
      "Couldn't open that page. Look for it in your phone's Settings.",
    );
  }

  return (
    <View style={styles.row}>
      <StepNumber value={stepNumber} />
      <View style={styles.body}>
        <Text role="heading" variant="heading">
          {step.title}
        </Text>
        <Text tone="secondary">{step.instruction}</Text>
        <Button
          title="Open settings"
          label={`Open settings: ${step.title}`}
          icon="external-link"
          isCompact
          onPress={openPage}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md},
  body: {flex: 1, gap: SPACING.xs, paddingTop: 3},
  button: {alignSelf: 'flex-start', marginTop: SPACING.xs},
});
