import {Dimensions, Text, TextInput, type TextProps} from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** react-native-web drops the font scale props, so they are read from the element's React fiber. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (
    let fiber = hostFiber?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
  }
  return undefined;
}

function scaleText(element: HTMLElement, fontScale: number) {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false || 'isScaled' in element.dataset) {
    return;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = getComputedStyle(element);
  const scaledFontSize = parseFloat(fontSize) * multiplier;
  element.dataset.isScaled = '';
  element.style.fontSize = `${scaledFontSize}px`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
  if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    const fitRatio = element.clientWidth / element.scrollWidth;
    element.style.fontSize = `${Math.floor(scaledFontSize * fitRatio)}px`;
  }
}

function overrideDimensions(fontScale: number) {
  const getUnscaled = Dimensions.get;
  // `useWindowDimensions` needs the same object until the size changes.
  const cache = new WeakMap<object, ReturnType<typeof getUnscaled>>();
  Dimensions.get = name => {
    const unscaled = getUnscaled(name);
    const scaled = cache.get(unscaled) ?? {...unscaled, fontScale};
    cache.set(unscaled, scaled);
    return scaled;
  };
}

/**
 * Implements Android's font size setting, which react-native-web fixes at 1. The scale is linear,
 * as before Android 14, which gives the largest text.
 */
export function installFontScale(fontScale: number) {
  overrideDimensions(fontScale);
  new MutationObserver(mutations => {
    mutations
      .flatMap(mutation => [...mutation.addedNodes])
      .filter(node => node instanceof HTMLElement)
      .flatMap(root => [root, ...root.querySelectorAll<HTMLElement>('[dir], input, textarea')])
      .forEach(element => scaleText(element, fontScale));
  }).observe(document.body, {childList: true, subtree: true});
}
