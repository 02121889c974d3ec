import {colord} from 'colord';
import {THEME_STYLES, type Theme, type ThemeStyle} from '../../domain/theme';
import {listPremiumThemes} from '../pro/premiumThemes';

/** An ad for the Pro themes of one style. */
export interface HouseAd {
  title: string;
  message: string;
  theme: Theme;
  /** Gradient stops that are dark enough for white text. */
  backgroundColors: string[];
}

const AD_COPY: Record<ThemeStyle, {title: string; adjective: string}> = {
  glass: {title: 'Clear as glass', adjective: 'frosted'},
  neon: {title: 'Neon nights', adjective: 'glowing'},
  pastel: {title: 'Soft touch', adjective: 'pastel'},
  amoled: {title: 'Lights out', adjective: 'true black'},
  gradient: {title: 'Color rush', adjective: 'gradient'},
  minimal: {title: 'Less is more', adjective: 'minimal'},
  cute: {title: 'Extra sweet', adjective: 'cute'},
};

function createBackgroundColors(theme: Theme): string[] {
  const {h, s} = colord(theme.accent).toHsl();
  return ['#17171C', colord({h, s: Math.min(s, 70), l: 18}).toHex()];
}

export function listHouseAds(): HouseAd[] {
  const premiumThemes = listPremiumThemes();
  return THEME_STYLES.flatMap(style => {
    const themes = premiumThemes.filter(theme => theme.style === style);
    const {title, adjective} = AD_COPY[style];
    const message = `${themes.length} ${adjective} themes in Pro`;
    return themes
      .slice(0, 1)
      .map(theme => ({title, message, theme, backgroundColors: createBackgroundColors(theme)}));
  });
}

/** The ad changes once a day, so the banner never moves while the user reads Home. */
export function getHouseAd(localDateTime: string): HouseAd | undefined {
  const ads = listHouseAds();
  const dayOfMonth = Number(localDateTime.slice(8, 10));
  return ads[dayOfMonth % ads.length];
}
