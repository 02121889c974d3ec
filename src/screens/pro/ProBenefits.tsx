import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {IconName} from '../../domain/icon';
import {listPremiumThemes} from '../../services/pro/premiumThemes';
import {useColors} from '../../theme/ColorsContext';
import {SPACING} from '../../theme/dimensions';

export function ProBenefits({isUnlocked}: {isUnlocked: boolean}) {
  const colors = useColors();
  const themes = listPremiumThemes();
  const styleCount = new Set(themes.map(theme => theme.style)).size;
  const benefits: {icon: IconName; text: string}[] = [
    {icon: 'droplet', text: `${themes.length} Pro themes in ${styleCount} styles`},
    {icon: 'eye-off', text: 'No more ads'},
    {icon: 'heart', text: 'Yours on your next phone too'},
  ];

  return (
    <Card style={styles.card}>
      {benefits.map(({icon, text}) => (
        <View key={icon} style={styles.benefit}>
          <Icon
            name={isUnlocked ? 'check-circle' : icon}
            color={isUnlocked ? colors.successIcon : colors.text}
          />
          <Text variant="row" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingVertical: 14},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 14},
  text: {flex: 1},
});
