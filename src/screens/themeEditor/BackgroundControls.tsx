import {Image, StyleSheet, View} from 'react-native';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {SliderRow} from '../../components/SliderRow';
import {useHasLargeText} from '../../components/useHasLargeText';
import {BACKGROUND_TYPES, MAX_BLUR, type BackgroundType} from '../../domain/theme';
import {convertBackground} from '../../domain/themes/themeEdits';
import {useRuntime} from '../../services/hooks';
import {pickImageBackground} from '../../services/themes/themeImages';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {useDeviceAction} from '../shared/useDeviceAction';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';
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
  const hasLargeText = useHasLargeText();
  // In landscape a row of its own would put Blur out of view.
  const hasSlidersInOneRow = useHasTwoColumns() && !hasLargeText;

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

  const transparencySlider = (
    <SliderRow
      title="Transparency"
      unit="%"
      value={theme.transparency}
      min={0}
      max={100}
      onChange={transparency => edit({transparency})}
    />
  );
  const blurSlider = (
    <SliderRow
      title="Blur"
      value={theme.blur}
      min={0}
      max={MAX_BLUR}
      onChange={blur => edit({blur})}
    />
  );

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
      {hasSlidersInOneRow ? (
        <View style={styles.sliders}>
          <View style={styles.wideSlider}>{transparencySlider}</View>
          <View style={styles.narrowSlider}>{blurSlider}</View>
        </View>
      ) : (
        transparencySlider
      )}
      {!hasSlidersInOneRow && blurSlider}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  types: {paddingVertical: SPACING.xs},
  sliders: {flexDirection: 'row'},
  wideSlider: {flex: 3},
  narrowSlider: {flex: 2},
  image: {width: 34, height: 34, borderRadius: RADIUS.sm},
});
