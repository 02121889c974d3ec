import {DeviceError} from '../../../src/device/DeviceError';
import type {
  HomeWidgetContent,
  HomeWidgetKind,
  HomeWidgets,
  HomeWidgetsState,
  MiniPanelKey,
} from '../../../src/device/HomeWidgets';
import type {System} from '../system/createSystem';
import type {FakeAppWindow} from './appWindow';

interface SavedWidgets {
  kinds: HomeWidgetKind[];
  content: HomeWidgetContent | null;
  isTileAdded: boolean;
}

export function createFakeHomeWidgets(
  system: System,
  appWindow: FakeAppWindow,
  openPanelFromSystem: () => void,
) {
  const {prompts, headless} = system;
  const saved = system.createSavedRecord<SavedWidgets>('homeWidgets', {
    kinds: [],
    content: null,
    isTileAdded: false,
  });
  const canRequestTile = system.apiLevel >= 33;
  let canPinWidget = true;

  const getState = (): HomeWidgetsState => ({
    widgetCount: saved.kinds.length,
    canPinWidget,
    canRequestTile,
  });

  function addWidget(kind: HomeWidgetKind) {
    saved.kinds = [...saved.kinds, kind];
    return headless.run({type: 'widgetRefresh'});
  }

  const module: HomeWidgets = {
    ...system.createObservable(getState),
    async setContent(content) {
      saved.content = content;
    },
    async requestPinWidget(kind) {
      if (!canPinWidget) {
        throw new DeviceError('unsupported', 'The launcher cannot pin widgets');
      }
      prompts.show('pinWidget', {kind}, isAccepted => isAccepted && addWidget(kind));
    },
    async requestAddTile() {
      if (!canRequestTile) {
        throw new DeviceError('unsupported', 'Requesting a tile needs API 33');
      }
      if (saved.isTileAdded) {
        return 'alreadyAdded';
      }
      return prompts.show('addTile', {}, isAccepted => {
        saved.isTileAdded = isAccepted;
        return isAccepted ? 'added' : 'declined';
      });
    },
  };

  const controls = {
    getState,
    getWidgets: () => saved.kinds,
    getContent: () => saved.content,
    isTileAdded: () => saved.isTileAdded,
    addWidget,
    removeWidget(kind: HomeWidgetKind) {
      saved.kinds = saved.kinds.filter(other => other !== kind);
    },
    setTileAdded(isAdded: boolean) {
      saved.isTileAdded = isAdded;
    },
    setCanPinWidget(value: boolean) {
      canPinWidget = value;
    },
    tapTile: openPanelFromSystem,
    tapOpenPanelWidget: openPanelFromSystem,
    async tapMiniPanelCell(key: MiniPanelKey) {
      const launchTarget = saved.content?.cells.find(cell => cell.key === key)?.launchTarget;
      if (launchTarget) {
        appWindow.controls.open(launchTarget);
      } else {
        await headless.run({type: 'widgetTap', key});
      }
    },
  };

  return {module, controls};
}
