import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import type {HandleConfig} from '../../domain/handle';
import {SPACING} from '../../theme/dimensions';
import {Callout, CALLOUT_HEIGHT} from './Callout';
import {describeHandle} from './handleLabels';
import {getHandleRect, PHONE} from './phoneGeometry';
import {BEZEL_WIDTH, PhoneIllustration} from './PhoneIllustration';

const CORNER_CALLOUT_Y = CALLOUT_HEIGHT / 2;

/** The handle and the corner zone on a phone, as `config` sets them. */
export function HandlePreview({config, height}: {config: HandleConfig; height: number}) {
  const {side, positionPct, cornerSwipe} = config;
  const scale = (height - 2 * (SPACING.md + BEZEL_WIDTH)) / PHONE.height;
  const handleRect = getHandleRect(config);
  const handleCenterY = BEZEL_WIDTH + (handleRect.y + handleRect.height / 2) * scale;
  const minCalloutY =
    cornerSwipe && side === 'right' ? CORNER_CALLOUT_Y + CALLOUT_HEIGHT + SPACING.xs : 0;

  const handleCallout = (
    <Callout
      title="Swipe"
      icon={side === 'left' ? 'arrow-right' : 'arrow-left'}
      side={side}
      centerY={Math.max(handleCenterY, minCalloutY)}
    />
  );

  return (
    <Card
      accessible
      role="img"
      aria-label={`Handle preview: ${describeHandle(config)}, ${positionPct}% down`}
      style={styles.card}
    >
      <View style={styles.margin}>{side === 'left' && handleCallout}</View>
      <PhoneIllustration config={config} scale={scale} />
      <View style={styles.margin}>
        {cornerSwipe && (
          <Callout title="Corner" icon="arrow-down" side="right" centerY={CORNER_CALLOUT_Y} />
        )}
        {side === 'right' && handleCallout}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: SPACING.md, paddingHorizontal: SPACING.xs},
  margin: {flex: 1},
});
