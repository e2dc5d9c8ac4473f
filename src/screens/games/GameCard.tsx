import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Column, Inline } from '../../components/Layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { setActiveGame } from '../../context/games';
import { useLive } from '../../context/live';
import { useFormat } from '../../context/useFormat';
import type { Game } from '../../services/games';
import { space } from '../../styles/theme';

const COUNTED = ['matchupNotes', 'techs', 'replays', 'moveRows'] as const;

interface Props {
  game: Game;
  active: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export function GameCard({ game, active, onEdit, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name } = game;
  const totals = useLive(['gameTotals', id], COUNTED, (db) =>
    Promise.all(COUNTED.map((type) => db.count(type, { where: { gameId: id } }))),
  );
  return (
    <RowCard>
      <Row
        icon={active ? 'game-controller' : 'game-controller-outline'}
        tone={active ? 'orange' : 'cyan'}
        title={name}
        subtitle={[active && t('games.active'), game.mainCharacter].filter(Boolean).join(' · ')}
        onPress={() => setActiveGame(id)}
        controls={
          <>
            <IconButton
              icon="create-outline"
              tone="muted"
              label={t('common.editNamed', { name })}
              onPress={onEdit}
            />
            <IconButton
              icon="trash-outline"
              tone="muted"
              label={t('common.deleteNamed', { name })}
              onPress={onDelete}
            />
          </>
        }
      />
      <Inline wrap style={styles.totals}>
        {COUNTED.map((type, at) => (
          <Column key={type} gap={0} style={styles.total}>
            <Text variant="mono">{totals ? format.number(totals[at] ?? 0) : ' '}</Text>
            <Text variant="caption" tone="muted">
              {t(`games.totals.${type}`)}
            </Text>
          </Column>
        ))}
      </Inline>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  totals: { padding: space.gap },
  total: { flexGrow: 1, alignItems: 'center' },
});
