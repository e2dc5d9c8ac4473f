import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/account';
import { useSession } from '../../context/session';
import { useSyncQuery } from '../../context/sync';
import { lapsedAt } from '../../domain/syncStatus';
import { radius, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { go } from '../navigate';

/** Shows while Pro has lapsed or uploads are refused. A lapse can be dismissed, once, where allowed. */
export function SyncPausedBanner({ dismissible }: { dismissible?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const lapse = lapsedAt(useAccount().entitlement);
  const refused = useSyncQuery().data === 'paused';
  const dismissed = useSession((session) => session.dismissedLapse === lapse);
  if (lapse === null ? !refused : dismissible && dismissed) return null;

  return (
    <Inline role="status" style={styles.banner}>
      <Icon name="pause-circle" tone="orange" />
      <Column grow gap={2}>
        <Text variant="strong">{t('sync.paused')}</Text>
        <Text variant="small">
          {t(lapse === null ? 'sync.pausedRefused' : 'sync.pausedLapsed')}
        </Text>
        {lapse !== null && (
          <Button
            compact
            label={t('sync.renew')}
            style={styles.renew}
            onPress={() => go('Paywall')}
          />
        )}
      </Column>
      {lapse !== null && dismissible && (
        <IconButton
          icon="close"
          label={t('sync.dismiss')}
          style={styles.dismiss}
          onPress={() => useSession.setState({ dismissedLapse: lapse })}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles((theme) => ({
  banner: {
    alignItems: 'flex-start',
    padding: space.gap,
    borderRadius: radius.md,
    backgroundColor: theme.tint.orange,
  },
  renew: { alignSelf: 'flex-start', marginTop: space.sm },
  dismiss: { margin: -space.sm },
}));
