import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import type {ProStatus} from '../../services/pro/proPurchase';
import type {Checkout} from './useCheckout';
import type {Price} from './usePrice';

interface CheckoutButtonsProps {
  status: Exclude<ProStatus, 'owned'>;
  price: Price;
  checkout: Checkout;
  isRow: boolean;
}

export function CheckoutButtons({status, price, checkout, isRow}: CheckoutButtonsProps) {
  const {step, purchase, restore} = checkout;
  const isRestoring = step === 'restoring';
  const buttonStyle = isRow && styles.rowButton;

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
    <View style={isRow && styles.row}>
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
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row-reverse'},
  rowButton: {flex: 1},
});
