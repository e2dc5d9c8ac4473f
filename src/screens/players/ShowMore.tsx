import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';

/** The last row of a card that holds only the start of a list. */
export function ShowMore({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      kind="plain"
      label={t('players.showMore')}
      style={styles.row}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ row: { borderRadius: 0, outlineOffset: -2 } });
