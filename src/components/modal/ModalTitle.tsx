import {useEffect, useRef, type ComponentRef} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Text, type TextProps} from '../Text';

/** TalkBack cannot focus a view that is still off screen, so this outlasts the entry animation. */
const FOCUS_DELAY_MS = 350;

/** Takes TalkBack's focus when it appears or changes. The focus would otherwise go to the scrim. */
export function ModalTitle({title, ...textProps}: TextProps & {title: string}) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <View ref={viewRef} accessible role="heading">
      <Text {...textProps} variant="subtitle" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
    </View>
  );
}
