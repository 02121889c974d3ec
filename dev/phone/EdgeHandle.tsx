import type {PhoneProps} from './PhoneProps';
import {useSwipe} from './useSwipe';

export function EdgeHandle({phone}: PhoneProps) {
  const options = phone.overlay.getHandleOptions();
  const swipeHandlers = useSwipe({
    direction: {x: options?.side === 'left' ? 1 : -1, y: 0},
    onSwipe: () => phone.overlay.swipeHandle(),
    onTap: () => phone.overlay.tapHandle(),
  });
  if (!options || !phone.overlay.isHandleVisible()) {
    return null;
  }

  const {side, heightDp, positionPct, opacityPct, edgeInsetDp} = options;
  return (
    <div className="handle-track">
      <button
        aria-label="Edge handle"
        className={`handle handle-${side}`}
        style={{
          [side]: edgeInsetDp,
          top: `${positionPct}%`,
          translate: `0 -${positionPct}%`,
          height: heightDp,
          opacity: opacityPct / 100,
        }}
        {...swipeHandlers}
      />
    </div>
  );
}
