export const WINDOW_SIZE = {width: 360, height: 800};

const DEFAULT_LINE_HEIGHT = 20;

function estimateContentHeight({name, props, children}) {
  if (name === 'RCTText') {
    return props.lineHeight ?? DEFAULT_LINE_HEIGHT;
  }
  const heights = children
    .filter(child => child.props.position !== 'absolute')
    .map(child => estimateHeight(child));
  const contentHeight =
    props.flexDirection === 'row'
      ? Math.max(0, ...heights)
      : heights.reduce((sum, height) => sum + height, 0);
  return contentHeight + 2 * (props.paddingVertical ?? props.padding ?? 0);
}

function estimateHeight(node) {
  const {height, minHeight} = node.props;
  return Number.isFinite(height) ? height : Math.max(minHeight ?? 0, estimateContentHeight(node));
}

/**
 * Stands in for Yoga, so that a virtualized list mounts about as many rows as it would on a phone.
 * A view has its stated size. Failing that it is as wide as the window, and as high as the window
 * when it flexes or as its content when it does not.
 */
export function estimateSize(node) {
  const {width, height, flex} = node.props;
  return {
    width: Number.isFinite(width) ? width : WINDOW_SIZE.width,
    height: flex > 0 && !Number.isFinite(height) ? WINDOW_SIZE.height : estimateHeight(node),
  };
}

function estimateContentWidth({props, children}) {
  return Number.isFinite(props.width)
    ? props.width
    : Math.max(0, ...children.map(estimateContentWidth));
}

/**
 * Calls `visit(node, frame)` for each view that `isIncluded`. In a row such views follow each
 * other, each as wide as its content.
 */
export function visitFrames(parent, isIncluded, visit) {
  const isRow = parent.props.flexDirection === 'row';
  let x = 0;
  for (const node of parent.children) {
    if (isIncluded(node)) {
      const size = estimateSize(node);
      const width = (isRow && estimateContentWidth(node)) || size.width;
      visit(node, {x, y: 0, width, height: size.height});
      x += isRow ? width : 0;
    }
    visitFrames(node, isIncluded, visit);
  }
}
