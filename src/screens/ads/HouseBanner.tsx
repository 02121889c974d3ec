import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {PressTarget} from '../../components/PressTarget';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {getHouseAd} from '../../services/ads/houseAds';
import {useDeviceState} from '../../services/hooks';
import {RADIUS, SPACING} from '../../theme/dimensions';
import {ThemeThumbnail} from '../themes/ThemeThumbnail';
import type {Ads} from './Ads';

/** Below this window width per unit of font scale, a chevron replaces the button. */
const MIN_WIDTH_FOR_BUTTON = 360;

// The banner can be pinned, so large text must not let it cover Home.
const TEXT_PROPS = {color: '#FFFFFF', numberOfLines: 1, maxFontSizeMultiplier: 1.3};

function HouseBanner() {
  const navigation = useNavigation();
  const {Gradient} = useDevice().views;
  const {width, fontScale} = useWindowDimensions();
  const localDateTime = useDeviceState(({clock}) => clock?.localDateTime);
  const ad = useMemo(() => localDateTime && getHouseAd(localDateTime), [localDateTime]);

  if (!ad) {
    return null;
  }
  return (
    <PressTarget
      label={`Ad: ${ad.title}, ${ad.message}. See them`}
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Themes', params: {filter: ad.theme.style}})
      }
      style={styles.banner}
    >
      <Gradient colors={ad.backgroundColors} style={StyleSheet.absoluteFill} />
      <ThemeThumbnail theme={ad.theme} size={42} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text {...TEXT_PROPS} variant="label" style={styles.title}>
            {ad.title}
          </Text>
          <Text {...TEXT_PROPS} variant="caption" style={styles.adLabel}>
            AD
          </Text>
        </View>
        <Text {...TEXT_PROPS} variant="caption">
          {ad.message}
        </Text>
      </View>
      {width / fontScale < MIN_WIDTH_FOR_BUTTON ? (
        <Icon name="chevron-right" color={TEXT_PROPS.color} />
      ) : (
        <View style={styles.button}>
          <Text {...TEXT_PROPS} variant="label">
            See them
          </Text>
        </View>
      )}
    </PressTarget>
  );
}

/** Bundled ads for the Pro themes. They need no network and track nothing. */
export const HOUSE_ADS: Ads = {Banner: HouseBanner};

const HIGHLIGHT_COLOR = 'rgba(255, 255, 255, 0.16)';

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: SPACING.sm,
    padding: 10,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  texts: {flex: 1, gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1, fontWeight: '600'},
  adLabel: {
    paddingHorizontal: 5,
    borderRadius: RADIUS.inner,
    backgroundColor: HIGHLIGHT_COLOR,
    fontSize: 10,
    fontWeight: '600',
    letterSpacing: 0.4,
  },
  button: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: HIGHLIGHT_COLOR,
  },
});
