import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Inline } from '../../components/Layout';
import { useWrite } from '../../context/actions';
import { useLocal } from '../../context/live';
import { useFormat } from '../../context/useFormat';
import { safeLimitFor } from '../../domain/frames/safeLimit';
import {
  answerOffer,
  jabKey,
  skippedKey,
  type SkippedRow,
} from '../../services/frames/importReport';
import type { Game } from '../../services/games';
import { space } from '../../styles/theme';
import { SkippedRows } from './SkippedRows';

/** What the last import left for the player to answer. Each notice stays until they do. */
export function ImportNotices({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { signed } = useFormat();
  const write = useWrite();
  const jab = useLocal<number>(jabKey(game.id));
  const skipped = useLocal<SkippedRow[]>(skippedKey(game.id));
  const offered = jab ? safeLimitFor(jab) : game.safeLimit;
  const answer = (safeLimit: number): void => write((tx) => answerOffer(tx, game.id, safeLimit));
  return (
    <>
      {offered !== game.safeLimit && (
        <Banner
          icon="shield-checkmark"
          message={t('frameImport.offer', {
            jab,
            offered: signed(offered),
            current: signed(game.safeLimit),
          })}
        >
          <Inline wrap style={styles.answers}>
            <Button
              compact
              kind="plain"
              label={t('frameImport.keepLimit', { limit: signed(game.safeLimit) })}
              onPress={() => answer(game.safeLimit)}
            />
            <Button
              compact
              label={t('frameImport.useLimit', { limit: signed(offered) })}
              onPress={() => answer(offered)}
            />
          </Inline>
        </Banner>
      )}
      {skipped && (
        <SkippedRows rows={skipped}>
          <IconButton
            icon="close"
            tone="muted"
            label={t('frameImport.dismiss')}
            onPress={() => write((tx) => tx.setLocal(skippedKey(game.id), null))}
          />
        </SkippedRows>
      )}
    </>
  );
}

const styles = StyleSheet.create({ answers: { flexShrink: 1, paddingVertical: space.xs } });
