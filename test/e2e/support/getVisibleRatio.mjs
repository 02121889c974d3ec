/** The fraction of `locator` above the keyboard that neither the window nor a scroll view clips. */
export function getVisibleRatio(locator) {
  return locator.evaluate(
    element =>
      new Promise(resolve => {
        const keyboardHeight = getComputedStyle(element).getPropertyValue('--keyboard-height');
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio), {
          rootMargin: `0px 0px -${keyboardHeight}`,
        }).observe(element);
      }),
  );
}
