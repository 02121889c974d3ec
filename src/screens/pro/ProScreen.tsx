import {useMemo} from 'react';
import {Button} from '../../components/Button';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {findTheme} from '../../domain/themes/resolveTheme';
import {useData} from '../../services/hooks';
import {listPremiumThemes} from '../../services/pro/premiumThemes';
import type {ScreenProps} from '../routes';
import {Headline} from '../shared/Headline';
import {useHasTwoColumns} from '../shared/useHasTwoColumns';
import {CheckoutButtons} from './CheckoutButtons';
import {getCheckoutMessage} from './checkoutMessages';
import {CheckoutNotice} from './CheckoutNotice';
import {ProBenefits} from './ProBenefits';
import {ProLayout} from './ProLayout';
import {ThemeShowcase} from './ThemeShowcase';
import {useCheckout} from './useCheckout';
import {usePrice} from './usePrice';
import {useProStatus} from './useProStatus';

export function ProScreen({route, navigation}: ScreenProps<'Pro'>) {
  const isShortWindow = useIsShortWindow();
  const hasColumns = useHasTwoColumns() && isShortWindow;
  const status = useProStatus();
  const price = usePrice();
  const checkout = useCheckout();
  const savedThemes = useData(data => data.themes);
  const {themeId} = route.params;

  const {featuredTheme, themes} = useMemo(() => {
    const theme = themeId ? findTheme(themeId, {savedThemes, wallpaperColors: null}) : undefined;
    const otherThemes = listPremiumThemes().filter(({id}) => id !== themeId);
    return {featuredTheme: theme, themes: theme ? [theme, ...otherThemes] : otherThemes};
  }, [themeId, savedThemes]);

  const isOwned = status === 'owned';
  const message = isOwned ? null : getCheckoutMessage(status, checkout.step, price.status);
  const offerTitle = featuredTheme
    ? `Get ${featuredTheme.name} and ${themes.length - 1} more`
    : 'Unlock every theme';
  const headline = isOwned ? (
    <Headline title="Thank you!" message="Pro is yours. Every theme is unlocked." />
  ) : (
    <Headline title={offerTitle} message="Pay once. No subscription." />
  );

  return (
    <ProLayout
      hasColumns={hasColumns}
      headline={headline}
      showcase={<ThemeShowcase key={themeId} themes={themes} />}
      benefits={<ProBenefits isUnlocked={isOwned} />}
      notice={message && <CheckoutNotice {...message} />}
      buttons={
        isOwned ? (
          <Button title="Done" variant="filled" onPress={navigation.goBack} />
        ) : (
          <CheckoutButtons status={status} price={price} checkout={checkout} isRow={hasColumns} />
        )
      }
    />
  );
}
