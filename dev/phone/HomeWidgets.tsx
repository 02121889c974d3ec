import {Glyph} from './Glyph';
import type {PhoneProps} from './PhoneProps';

export function HomeWidgets({phone: {homeWidgets}}: PhoneProps) {
  const kinds = homeWidgets.getWidgets();
  const content = homeWidgets.getContent();
  if (kinds.length === 0 || !content) {
    return null;
  }

  const {colors, cells} = content;
  const surfaceStyle = {background: colors.background, color: colors.text};
  const activeStyle = {background: colors.accent, color: colors.onAccent};
  return (
    <div className="widgets">
      {kinds.includes('miniPanel') && (
        <div role="group" aria-label="Mini panel" className="mini-panel" style={surfaceStyle}>
          {cells.map(({key, icon, label, statusText, isActive}) => (
            <button
              key={key}
              aria-label={`${label}, ${statusText}`}
              style={isActive ? activeStyle : {background: colors.tile}}
              onClick={() => homeWidgets.tapMiniPanelCell(key)}
            >
              <Glyph name={icon} />
              {label}
              <small>{statusText}</small>
            </button>
          ))}
        </div>
      )}
      {kinds.includes('openPanel') && (
        <button
          className="open-panel-widget"
          style={surfaceStyle}
          onClick={() => homeWidgets.tapOpenPanelWidget()}
        >
          <Glyph name="sliders" />
          Open panel
        </button>
      )}
    </div>
  );
}
