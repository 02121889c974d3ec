import type {PhoneProps} from '../phone/PhoneProps';

const WALLPAPERS = {
  Dusk: ['#3B5BDB', '#9C6ADE', '#F2A07B'],
  Forest: ['#0B5345', '#2E8B57', '#B5C95A'],
  Ember: ['#7A1230', '#D9480F', '#F5A623'],
  Ocean: ['#0A2A5E', '#0B7FAB', '#5CC8C0'],
};

export function WallpaperRow({phone: {wallpaper}}: PhoneProps) {
  return (
    <div className="row">
      Wallpaper
      <span className="swatches">
        {Object.entries(WALLPAPERS).map(([name, colors]) => (
          <button
            key={name}
            aria-label={name}
            aria-pressed={wallpaper.getColors()?.[0] === colors[0]}
            style={{background: `linear-gradient(165deg, ${colors.join(', ')})`}}
            onClick={() => wallpaper.setColors(colors)}
          />
        ))}
      </span>
    </div>
  );
}
