import {isDeepStrictEqual} from 'node:util';
import {estimateSize, visitFrames} from './estimateLayout.mjs';

const INSETS = {top: 24, right: 0, bottom: 16, left: 0};

const PRIORITIES = {
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
};

const hasLayoutListener = ({name, props}) => props.onLayout || name === 'RNCSafeAreaProvider';

function listDescendants(nodes, descendants = []) {
  for (const node of nodes) {
    descendants.push(node);
    listDescendants(node.children, descendants);
  }
  return descendants;
}

/** Stands in for Fabric's C++ side: it keeps the committed view tree and sends events to it. */
export function createUiManager(loop) {
  const roots = new Map();
  let handleEvent;
  let eventPriority = PRIORITIES.unstable_DefaultEventPriority;

  const listRootNodes = () => [...roots.values()].flat();
  const listNodes = () => listDescendants(listRootNodes());

  function dispatchEvent({family}, type, payload) {
    handleEvent(family.instanceHandle, type, {target: family.tag, ...payload});
  }

  function sendInputEvent(node, type, payload) {
    loop.postScript(() => {
      eventPriority = PRIORITIES.unstable_DiscreteEventPriority;
      dispatchEvent(node, type, payload);
      eventPriority = PRIORITIES.unstable_DefaultEventPriority;
    });
  }

  /** The views whose size has changed report it together, in one task. */
  function sendLayoutEvents() {
    const events = [];
    visitFrames({props: {}, children: listRootNodes()}, hasLayoutListener, (node, frame) => {
      if (!isDeepStrictEqual(frame, node.family.frame)) {
        node.family.frame = frame;
        events.push(
          node.props.onLayout
            ? [node, 'topLayout', {layout: frame}]
            : [node, 'topInsetsChange', {frame, insets: INSETS}],
        );
      }
    });
    if (events.length > 0) {
      loop.postScript(() => events.forEach(event => dispatchEvent(...event)));
    }
  }

  // The clones of one view share its `family`.
  const binding = {
    ...PRIORITIES,
    unstable_getCurrentEventPriority: () => eventPriority,
    registerEventHandler: handler => (handleEvent = handler),
    createNode: (tag, name, _rootTag, props, instanceHandle) => ({
      name,
      props: props ?? {},
      children: [],
      family: {tag, instanceHandle, parent: null, frame: null},
    }),
    cloneNodeWithNewChildren: node => ({...node, children: []}),
    cloneNodeWithNewProps: (node, props) => ({...node, props: {...node.props, ...props}}),
    cloneNodeWithNewChildrenAndProps: (node, props) => ({
      ...node,
      props: {...node.props, ...props},
      children: [],
    }),
    appendChild(parent, child) {
      parent.children.push(child);
      child.family.parent = parent.family;
    },
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot(rootTag, childSet) {
      roots.set(rootTag, childSet);
      loop.postNative(sendLayoutEvents);
    },
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
  };

  const domModule = {
    getParentNode: node => node.family?.parent?.instanceHandle ?? null,
    linkRootNode: () => ({}),
    measureLayout(node, _relativeNode, _onFailure, onSuccess) {
      const {width, height} = estimateSize(node);
      onSuccess(0, 0, width, height);
    },
  };

  return {binding, domModule, listNodes, sendInputEvent};
}
