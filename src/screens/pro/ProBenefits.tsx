import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import type {IconName} from '../../domain/icon';
import {listPremiumThemes} from '../../services/pro/premiumThemes';
import {useColors} from '../../theme/ColorsContext';

export function ProBenefits({isUnlocked}: {isUnlocked: boolean}) {
  const colors = useColors();
  const themes = listPremiumThemes();
  const styleCount = new Set(themes.map(theme => theme.style)).size;
  const benefits: {icon: IconName; title: string; subtitle: string}[] = [
    {
      icon: 'palette',
      title: `${themes.length} Pro themes in ${styleCount} styles`,
      subtitle: 'Use them as they are, or remix them',
    },
    {icon: 'eye-off', title: 'No ads', subtitle: 'The banner on Home goes away'},
    {
      icon: 'heart',
      title: 'Yours to keep',
      subtitle: 'On every phone with your Google account',
    },
  ];

  return (
    <RowGroup>
      {benefits.map(({icon, title, subtitle}) => (
        <Row
          key={title}
          icon={isUnlocked ? 'check-circle' : icon}
          iconColor={isUnlocked ? colors.successIcon : colors.text}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </RowGroup>
  );
}
