import type {ComponentType} from 'react';

/** A source of ads. An ad network implements it with the banner view of its SDK. */
export interface Ads {
  /** Loads and shows one labelled ad, and handles a tap on it. Without an ad it renders nothing. */
  Banner: ComponentType;
}
