import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/account';
import { signOut } from '../../context/session';
import { useServices } from '../../context/workspace';
import { radius, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignInButton } from './SignInButton';
import { SyncCard } from './SyncCard';
import { SyncPausedBanner } from './SyncPausedBanner';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const { user, available } = useAccount();
  const [deleting, setDeleting] = useState<string | null>(null);
  const [title, subtitle] = user
    ? [user.name ?? t('account.signedIn'), user.email]
    : [t('account.local'), available && t('account.localHint')];

  return (
    <>
      <SyncPausedBanner />
      <SectionHeader title={t('account.title')} />
      <Card>
        <Inline gap={space.gap}>
          <View style={[styles.avatar, user && styles.ring]}>
            <Icon name={user ? 'person' : 'person-outline'} size={28} tone="cyan" />
          </View>
          <Column grow gap={2}>
            <Text variant="heading">{title}</Text>
            {!!subtitle && (
              <Text variant="small" tone="muted">
                {subtitle}
              </Text>
            )}
          </Column>
        </Inline>
        {user ? (
          <Inline wrap>
            <Button
              grow
              compact
              kind="secondary"
              label={t('account.signOut')}
              onPress={() => signOut(services)}
            />
            <Button
              grow
              compact
              kind="danger"
              label={t('account.delete')}
              onPress={() => setDeleting(user.uid)}
            />
          </Inline>
        ) : (
          <SignInButton />
        )}
      </Card>
      {user && <SyncCard />}
      {deleting === user?.uid && <DeleteAccountSheet onClose={() => setDeleting(null)} />}
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.tint.cyan,
  },
  ring: { borderWidth: 3, borderColor: theme.primary },
}));
