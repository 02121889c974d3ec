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

const BASE_COLOR = '#1B1630';

const AD_COPY: Record<ThemeStyle, {title: string; adjective: string; tint: string}> = {
  glass: {title: 'Clear as glass', adjective: 'frosted', tint: '#4A1D5E'},
  neon: {title: 'Neon nights', adjective: 'glowing', tint: '#3A0F6B'},
  pastel: {title: 'Soft touch', adjective: 'pastel', tint: '#4F2A55'},
  amoled: {title: 'Lights out', adjective: 'true black', tint: '#000000'},
  gradient: {title: 'Color rush', adjective: 'gradient', tint: '#0B4A4F'},
  minimal: {title: 'Less is more', adjective: 'minimal', tint: '#33333D'},
  cute: {title: 'Extra sweet', adjective: 'cute', tint: '#5E1A48'},
};

export function listHouseAds(): HouseAd[] {
  const premiumThemes = listPremiumThemes();
  return THEME_STYLES.flatMap(style => {
    const themes = premiumThemes.filter(theme => theme.style === style);
    const {title, adjective, tint} = AD_COPY[style];
    const message = `${themes.length} ${adjective} themes in Pro`;
    return themes
      .slice(0, 1)
      .map(theme => ({title, message, theme, backgroundColors: [BASE_COLOR, tint]}));
  });
}

/** The ad changes once a day, so the banner never moves while the user reads Home. */
export function getHouseAd(localDateTime: string): HouseAd | undefined {
  const ads = listHouseAds();
  const dayOfMonth = Number(localDateTime.slice(8, 10));
  return ads[(dayOfMonth - 1) % ads.length];
}
