import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import type {ProStatus} from '../../services/pro/proPurchase';
import {SPACING} from '../../theme/dimensions';
import {useIsLandscape} from '../shared/useIsLandscape';
import {getCheckoutMessage} from './checkoutMessages';
import {CheckoutNotice} from './CheckoutNotice';
import {useCheckout} from './useCheckout';
import {usePrice} from './usePrice';

export function Checkout({status}: {status: Exclude<ProStatus, 'owned'>}) {
  const price = usePrice();
  const {step, purchase, restore} = useCheckout();
  const message = getCheckoutMessage(status, step, price.status);
  const isRestoring = step === 'restoring';
  const isLandscape = useIsLandscape();
  const buttonStyle = isLandscape && styles.rowButton;

  function getMainButton(): ButtonProps {
    if (status !== 'notOwned') {
      const title = status === 'pending' ? 'Check payment' : 'Try again';
      return {title, isLoading: isRestoring, onPress: restore};
    }
    switch (price.status) {
      case 'loading':
        return {title: 'Getting the price', isLoading: true, onPress: purchase};
      case 'error':
        return {title: 'Try again', onPress: price.reload};
      case 'ready':
        return {
          title: `Buy Pro for ${price.text}`,
          isLoading: step === 'purchasing',
          onPress: purchase,
        };
    }
  }

  return (
    <>
      {message && <CheckoutNotice {...message} />}
      <View style={isLandscape && styles.row}>
        <Button {...getMainButton()} variant="filled" style={buttonStyle} />
        {status === 'notOwned' && (
          <Button
            title="Restore purchase"
            variant="text"
            isLoading={isRestoring}
            onPress={restore}
            style={buttonStyle}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row-reverse', gap: SPACING.xl},
  rowButton: {flex: 1},
});
