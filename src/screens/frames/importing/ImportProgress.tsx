import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Column } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { size, space } from '../../../styles/theme';

/** The share of the import that is written. It lives apart, so that a tick redraws the bar alone. */
export const useProgress = create(() => 0);

export function ImportProgress(): ReactElement {
  const { t } = useTranslation();
  const share = useProgress();
  const label = t(share > 0 ? 'frameImport.importing' : 'frameImport.reading');
  return (
    <Column gap={space.sm} style={styles.box}>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} value={share} max={1} />
    </Column>
  );
}

const styles = StyleSheet.create({ box: { minHeight: size.control, justifyContent: 'center' } });
