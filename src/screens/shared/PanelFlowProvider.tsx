import {useCallback, useMemo, useRef, useState, type ReactNode} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {ignoreFailure} from '../../services/ignoreFailure';
import {type PanelFlow, PanelFlowContext} from './PanelFlowContext';

export function PanelFlowProvider({children}: {children: ReactNode}) {
  const {appWindow} = useDevice();
  const [hasFlow, setHasFlow] = useState(false);
  const [isLaunchHandled, setIsLaunchHandled] = useState(false);
  const latestFlowId = useRef(0);

  const cancel = useCallback(() => {
    latestFlowId.current += 1;
    setHasFlow(false);
  }, []);

  const begin = useCallback<PanelFlow['begin']>(
    onReturn => {
      const flowId = ++latestFlowId.current;
      setHasFlow(true);
      return () => {
        if (flowId === latestFlowId.current) {
          ignoreFailure(appWindow.moveToBack().finally(cancel).then(onReturn));
        }
      };
    },
    [appWindow, cancel],
  );

  const markLaunchHandled = useCallback(() => setIsLaunchHandled(true), []);

  const isActive = hasFlow || !isLaunchHandled;
  const panelFlow = useMemo(
    () => ({isActive, begin, cancel, markLaunchHandled}),
    [isActive, begin, cancel, markLaunchHandled],
  );
  return <PanelFlowContext value={panelFlow}>{children}</PanelFlowContext>;
}
