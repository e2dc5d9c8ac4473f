import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWrite } from '../../context/actions';
import { useToday } from '../../context/useToday';
import { logResult } from '../../services/players';
import { radius, space } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { OUTCOME_TONES } from './SetBadge';
import { useSetToast } from './useSetToast';

/** +W and +L. They are counters, so every tap counts. */
export function ResultButtons({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const { tint } = useTheme();
  const today = useToday();
  const write = useWrite();
  const onDone = useSetToast();
  return (
    <Inline gap={space.gap} style={styles.pair}>
      {(['win', 'loss'] as const).map((outcome) => (
        <Touchable
          key={outcome}
          aria-label={t(`rivalry.plusLabel.${outcome}`)}
          style={[styles.button, { backgroundColor: tint[OUTCOME_TONES[outcome]] }]}
          onPress={() =>
            write((tx) => logResult(tx, profileId, outcome === 'win', today), { onDone })
          }
        >
          <Text variant="heading" tone={OUTCOME_TONES[outcome]} centered>
            {t(`rivalry.plus.${outcome}`)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { marginTop: space.sm },
  button: { flex: 1, minHeight: 56, borderRadius: radius.md },
});
