import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {Deferred} from '../../components/Deferred';
import {useDevice} from '../../device/DeviceContext';
import type {HandleConfig} from '../../domain/handle';
import {getPreviewBackdrop} from '../../domain/themes/getPreviewBackdrop';
import {useActiveTheme} from '../../services/activeTheme';
import {LauncherArt} from './LauncherArt';
import {getHandleRect, PHONE} from './phoneGeometry';

export const BEZEL_WIDTH = 5;
const DISPLAY_RADIUS = 46;
const CORNER_ZONE_PATH = `M${PHONE.width - 84} 0V30a22 22 0 0 0 22 22H${PHONE.width}V0Z`;
const CORNER_ARROW_PATH = `M${PHONE.width - 60} 20l14 14 14-14`;

/** `scale` converts the dp of `PHONE` to the dp of the real screen. */
export function PhoneIllustration({config, scale}: {config: HandleConfig; scale: number}) {
  const {Gradient} = useDevice().views;
  const theme = useActiveTheme();
  const wallpaperColors = useMemo(() => getPreviewBackdrop(theme), [theme]);
  const handleRect = getHandleRect(config);
  const displaySize = {width: PHONE.width * scale, height: PHONE.height * scale};
  const borderRadius = DISPLAY_RADIUS * scale;

  return (
    <View style={[styles.bezel, {borderRadius: borderRadius + BEZEL_WIDTH}]}>
      <View style={[styles.display, displaySize, {borderRadius}]}>
        <Gradient colors={wallpaperColors} style={StyleSheet.absoluteFill} />
        <Svg
          {...displaySize}
          viewBox={`0 0 ${PHONE.width} ${PHONE.height}`}
          style={StyleSheet.absoluteFill}
        >
          <Rect width={PHONE.width} height={PHONE.height} fill="#000000" opacity={0.2} />
          <Deferred>
            <LauncherArt />
          </Deferred>
          {config.cornerSwipe && (
            <>
              <Path d={CORNER_ZONE_PATH} fill="#FFFFFF" />
              <Path
                d={CORNER_ARROW_PATH}
                fill="none"
                stroke="#111113"
                strokeWidth={6}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </>
          )}
          <Rect
            {...handleRect}
            rx={handleRect.width / 2}
            fill="#FFFFFF"
            stroke="rgba(17, 17, 19, 0.5)"
            strokeWidth={2}
            opacity={config.opacityPct / 100}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    padding: BEZEL_WIDTH - 1,
    borderWidth: 1,
    borderColor: '#4A4A52',
    backgroundColor: '#050506',
  },
  display: {overflow: 'hidden'},
});
