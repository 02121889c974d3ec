import {Image, StyleSheet, View} from 'react-native';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {SliderRow} from '../../components/SliderRow';
import {BACKGROUND_TYPES, MAX_BLUR, type BackgroundType} from '../../domain/theme';
import {convertBackground} from '../../domain/themes/themeEdits';
import {useRuntime} from '../../services/hooks';
import {pickImageBackground} from '../../services/themes/themeImages';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {useDeviceAction} from '../shared/useDeviceAction';
import {ChoiceChips} from '../themes/ChoiceChips';
import type {ColorKey} from './colorField';
import {ColorRow} from './ColorRow';
import {GradientStops} from './GradientStops';
import type {ThemeDraft} from './useThemeDraft';

const TYPE_NAMES: Record<BackgroundType, string> = {
  color: 'Color',
  gradient: 'Gradient',
  image: 'Image',
};

interface BackgroundControlsProps {
  draft: ThemeDraft;
  onPickColor(colorKey: ColorKey): void;
}

export function BackgroundControls({draft, onPickColor}: BackgroundControlsProps) {
  const {theme, edit} = draft;
  const runtime = useRuntime();
  const runDeviceAction = useDeviceAction();

  function pickImage() {
    runDeviceAction(
      pickImageBackground(runtime).then(background => background && edit(background)),
      "Couldn't use that picture. Try another one.",
    );
  }

  function selectType(bgType: BackgroundType) {
    if (bgType === theme.bgType) {
      return;
    }
    const previousBackground = draft.findPreviousBackground(bgType);
    if (previousBackground) {
      edit(previousBackground);
    } else if (bgType === 'image') {
      pickImage();
    } else {
      edit(convertBackground(theme, bgType));
    }
  }

  return (
    <RowGroup>
      <View style={styles.types}>
        <ChoiceChips
          label="Background type"
          values={BACKGROUND_TYPES}
          titles={TYPE_NAMES}
          value={theme.bgType}
          onChange={selectType}
        />
      </View>
      {theme.bgType === 'color' && <ColorRow theme={theme} colorKey={0} onPress={onPickColor} />}
      {theme.bgType === 'gradient' && <GradientStops draft={draft} onPickColor={onPickColor} />}
      {theme.bgType === 'image' && (
        <Row
          leading={
            theme.bgImageUri !== null && (
              <Image source={{uri: theme.bgImageUri}} style={styles.image} />
            )
          }
          title="Change picture"
          hasChevron
          onPress={pickImage}
        />
      )}
      <SliderRow
        title="Transparency"
        unit="%"
        value={theme.transparency}
        min={0}
        max={100}
        onChange={transparency => edit({transparency})}
      />
      <SliderRow
        title="Blur"
        value={theme.blur}
        min={0}
        max={MAX_BLUR}
        onChange={blur => edit({blur})}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  types: {paddingVertical: SPACING.xs},
  image: {width: 34, height: 34, borderRadius: RADIUS.sm},
});
