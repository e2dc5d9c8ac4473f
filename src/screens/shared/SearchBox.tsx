import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../styles/theme';
import { makeStyles } from '../../styles/useTheme';
import { go } from '../navigate';

/** The way to Search from a wide screen's header, which also teaches its shortcut. */
export function SearchBox(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable style={styles.box} onPress={() => go('Search')}>
      <Icon name="search" size={20} tone="muted" />
      <Text tone="muted" style={styles.label}>
        {t('searchAll.label')}
      </Text>
      {Platform.OS === 'web' && (
        <Text variant="monoSmall" tone="muted">
          Ctrl K
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '45%',
    marginRight: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
  label: { marginRight: space.lg },
}));
