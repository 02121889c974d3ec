import {useCallback, useMemo, useRef, useState, type ReactNode} from 'react';
import {useRuntime} from '../../services/hooks';
import {ignoreFailure} from '../../services/ignoreFailure';
import {leaveApp} from '../../services/leaveApp';
import {type PanelFlow, PanelFlowContext} from './PanelFlowContext';
import {useIsPanelOverApp} from './useIsPanelOverApp';

export function PanelFlowProvider({children}: {children: ReactNode}) {
  const runtime = useRuntime();
  const isPanelOverApp = useIsPanelOverApp();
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
      const shouldStayInApp = isPanelOverApp.current;
      setHasFlow(true);
      return () => {
        if (flowId === latestFlowId.current) {
          const exit = shouldStayInApp ? Promise.resolve() : leaveApp(runtime);
          ignoreFailure(exit.finally(cancel).then(onReturn));
        }
      };
    },
    [runtime, isPanelOverApp, cancel],
  );

  const markLaunchHandled = useCallback(() => setIsLaunchHandled(true), []);

  const isActive = hasFlow || !isLaunchHandled;
  const panelFlow = useMemo(
    () => ({isActive, begin, cancel, markLaunchHandled}),
    [isActive, begin, cancel, markLaunchHandled],
  );
  return <PanelFlowContext value={panelFlow}>{children}</PanelFlowContext>;
}
