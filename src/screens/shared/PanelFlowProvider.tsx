import {useCallback, useMemo, useRef, useState, type ReactNode} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {ignoreFailure} from '../../services/ignoreFailure';
import {type PanelFlow, PanelFlowContext} from './PanelFlowContext';

export function PanelFlowProvider({children}: {children: ReactNode}) {
  const {appWindow} = useDevice();
  const [isActive, setIsActive] = useState(false);
  const latestFlowId = useRef(0);

  const cancel = useCallback(() => {
    latestFlowId.current += 1;
    setIsActive(false);
  }, []);

  const begin = useCallback<PanelFlow['begin']>(
    onReturn => {
      const flowId = ++latestFlowId.current;
      setIsActive(true);
      return () => {
        if (flowId === latestFlowId.current) {
          ignoreFailure(appWindow.moveToBack().finally(cancel).then(onReturn));
        }
      };
    },
    [appWindow, cancel],
  );

  const panelFlow = useMemo(() => ({isActive, begin, cancel}), [isActive, begin, cancel]);
  return <PanelFlowContext value={panelFlow}>{children}</PanelFlowContext>;
}
