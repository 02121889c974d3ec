import type {IconName} from '../../domain/icon';

export interface PrivacyTopic {
  icon: IconName;
  title: string;
  text: string;
}

export const PRIVACY_TOPICS: readonly PrivacyTopic[] = [
  {
    icon: 'wifi-off',
    title: 'No internet access',
    text: "Sidelight doesn't have Android's internet permission. There is no account, no analytics and no crash reporting.",
  },
  {
    icon: 'smartphone',
    title: 'Stored on this phone',
    text: "Your themes, pictures, layout and profiles stay in Sidelight's private storage and are left out of Android's cloud backup. Uninstalling deletes them.",
  },
  {
    icon: 'share-2',
    title: 'Shared only by you',
    text: "A backup goes where you save it and isn't encrypted. A theme code holds a name and a look, never a picture. Screen recordings are saved with your videos.",
  },
  {
    icon: 'grid',
    title: 'Your apps and wallpaper',
    text: "Sidelight lists your apps so you can pick some, and reads your wallpaper's colors for the Dynamic theme. It keeps only the apps that you pick.",
  },
  {
    icon: 'shopping-bag',
    title: 'Ads and Pro',
    text: "The only ads are for Sidelight's own themes, and they track nothing. Google Play handles the Pro purchase, so Sidelight never sees your payment details.",
  },
];
