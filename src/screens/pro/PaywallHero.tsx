import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { radius, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';

function Device({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().device}>
      <Icon name={icon} size={28} tone="cyan" />
    </View>
  );
}

export function PaywallHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap={space.sm} style={styles.hero}>
      <Inline style={styles.picture}>
        <Device icon="phone-portrait-outline" />
        <Icon name="swap-horizontal" tone="orange" />
        <Logo size={76} />
        <Icon name="swap-horizontal" tone="orange" />
        <Device icon="desktop-outline" />
      </Inline>
      <Text role="heading" aria-level={2} variant="title" centered>
        {t('pro.headline')}
      </Text>
      <Text tone="muted" centered>
        {t('pro.pitch')}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles((theme) => ({
  hero: { paddingVertical: space.sm },
  picture: { justifyContent: 'center', marginBottom: space.xs },
  device: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
}));
