import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FrameBadge } from '../../components/FrameBadge';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { RowButton } from '../../components/RowButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useCharacters } from '../../context/games';
import { useLive } from '../../context/live';
import type { Game } from '../../services/games';
import {
  isMove,
  labelOf,
  listStarredPunishes,
  servesCharacter,
  STAR_TOPICS,
  stillWorks,
  type StarredPunish,
} from '../../services/punishStars';
import { space } from '../../styles/theme';
import { go } from '../navigate';
import { FoldedRows } from './FoldedRows';

interface LineProps {
  punish: StarredPunish;
  safeLimit: number;
  /** Whose answer it is, where the sheet has several characters' answers. */
  character?: string;
}

function PunishLine({ punish, safeLimit, character }: LineProps): ReactElement {
  const { t } = useTranslation();
  const { move, answer } = punish;
  const works = stillWorks(punish);
  return (
    <RowButton style={styles.line} onPress={() => go('Move', { id: move.id })}>
      <Inline style={styles.theirs}>
        <Text variant="mono" style={styles.input}>
          {move.input}
        </Text>
        <FrameBadge move={{ onBlock: move.onBlock, onBlockText: '' }} safeLimit={safeLimit} />
      </Inline>
      <Inline style={styles.mine}>
        <View accessible role="img" aria-label={t('punishes.answeredBy')}>
          <Icon name="arrow-forward" size={16} tone="muted" />
        </View>
        <Column grow gap={0}>
          <Text variant={isMove(answer) ? 'mono' : 'strong'}>{labelOf(answer)}</Text>
          {!!character && (
            <Text variant="caption" tone="muted">
              {character}
            </Text>
          )}
          {!works && (
            <Text variant="caption" tone="bad">
              {t('punishes.tooSlow')}
            </Text>
          )}
        </Column>
        {isMove(answer) && answer.startup !== null && (
          <Text variant="monoSmall" tone={works ? 'muted' : 'bad'}>
            {t('punishes.startup', { frames: answer.startup })}
          </Text>
        )}
        <Icon name="star" size={18} tone="orange" />
      </Inline>
    </RowButton>
  );
}

interface Props {
  game: Game;
  opponentId: string;
  /** Left out, the answers of all the player's characters show. */
  myCharacterId?: string | null;
  hideWhenEmpty?: boolean;
}

/** A matchup's punish sheet: each of the opponent's moves that has a starred answer. */
export function StarredPunishes({
  game,
  opponentId,
  myCharacterId,
  hideWhenEmpty,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const roster = useCharacters(game.id);
  const where = { gameId: game.id, opponentCharacterId: opponentId };
  const punishes = useLive(['stars', where], STAR_TOPICS, (db) =>
    listStarredPunishes(db, where),
  )?.filter((punish) => servesCharacter(punish, myCharacterId));
  if (!punishes || (hideWhenEmpty && punishes.length === 0)) return null;

  const find = { label: t('punishes.find'), onPress: () => go('Frames', { id: opponentId }) };
  if (punishes.length === 0) {
    return (
      <EmptyState icon="star-outline" tone="orange" message={t('punishes.empty')} action={find} />
    );
  }
  const mixed = new Set(punishes.map((punish) => punish.myCharacterId)).size > 1;
  return (
    <Column>
      <SectionHeader title={t('punishes.sheet')}>
        <Text variant="small" tone="muted">
          {t('punishes.byFrames')}
        </Text>
      </SectionHeader>
      <FoldedRows
        items={punishes}
        first={25}
        renderRow={(punish) => (
          <PunishLine
            key={punish.starIds[0]}
            punish={punish}
            safeLimit={game.safeLimit}
            character={roster?.find(({ id }) => mixed && id === punish.myCharacterId)?.name}
          />
        )}
      />
      {!hideWhenEmpty && <Button kind="secondary" icon="star-outline" {...find} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  theirs: { flexGrow: 1, flexShrink: 1, flexBasis: 135 },
  input: { flex: 1, minWidth: 40 },
  mine: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
