import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsCrowded, useIsNarrow } from '../../components/textRoom';
import { Touchable } from '../../components/Touchable';
import { useList, useLive } from '../../context/live';
import { useFormat } from '../../context/useFormat';
import { withRecords, type Profile } from '../../services/players';
import { radius, space } from '../../styles/theme';
import { SetBadge } from './SetBadge';

export interface Fighter {
  character?: string | null;
  /** Makes the side a button that picks another character. */
  onPick?: () => void;
}

function Side({ name, character, onPick }: Fighter & { name: string }): ReactElement {
  const { t } = useTranslation();
  const side = [styles.side, !useIsCrowded() && styles.half];
  const words = (
    <>
      <Text variant="strong" centered>
        {name}
      </Text>
      <Inline gap={space.xs} style={styles.centered}>
        <Text variant="small" tone="muted" centered>
          {character || (onPick && t('rivalry.pickCharacter'))}
        </Text>
        {onPick && <Icon name="caret-down" size={10} tone="muted" />}
      </Inline>
    </>
  );
  return onPick ? (
    <Touchable style={side} onPress={onPick}>
      {words}
    </Touchable>
  ) : (
    <View style={side}>{words}</View>
  );
}

function Tally({ rival }: { rival: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [player] =
    useLive(['rivalRecord', rival], ['rivalSets'], (db) => withRecords(db, [rival]), {
      keepPrevious: true,
    }) ?? [];
  const narrow = useIsNarrow();
  if (!player) return null;
  const { wins, losses } = player.record;
  const size = !narrow && `${wins}${losses}`.length <= 3 && styles.large;
  return (
    <View
      accessible
      role="img"
      aria-label={t('rivalry.record', { wins, losses })}
      style={styles.tally}
    >
      <Text variant="display" centered maxFontSizeMultiplier={1.2} style={size}>
        {format.number(wins)}
        <Text variant="display" tone="muted" maxFontSizeMultiplier={1.2} style={size}>
          –
        </Text>
        {format.number(losses)}
      </Text>
    </View>
  );
}

function RecentForm({ profileId }: { profileId: string }): ReactElement | null {
  const { t } = useTranslation();
  const limit = useIsNarrow() ? 4 : 5;
  const sets = useList('rivalSets', { where: { profileId }, descending: true, limit });
  if (!sets?.length) return null;
  return (
    <Inline wrap gap={6} role="group" aria-label={t('rivalry.form')} style={styles.form}>
      {sets.map((set) => <SetBadge key={set.id} set={set} />).reverse()}
    </Inline>
  );
}

interface Props {
  /** Only a rival has a record to show. */
  player?: Profile;
  mine: Fighter;
  theirs: Fighter;
  children?: ReactNode;
}

/** You against them, with the record between and the last sets below. */
export function Scoreboard({ player, mine, theirs, children }: Props): ReactElement {
  const { t } = useTranslation();
  const stacked = useIsCrowded();
  const tally = player?.isRival && <Tally rival={player} />;
  const versus = (
    <Text variant="title" tone="muted">
      {t('rivalry.versus')}
    </Text>
  );
  return (
    <Card style={styles.board}>
      <Inline style={[styles.sides, stacked && styles.stacked]}>
        <Side name={t('rivalry.you')} {...mine} />
        {tally || versus}
        <Side name={player?.handle ?? t('rivalry.opponent')} {...theirs} />
      </Inline>
      {player?.isRival && <RecentForm profileId={player.id} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.sm, borderRadius: radius.lg },
  sides: { minHeight: 56 },
  tally: { maxWidth: '50%' },
  large: { fontSize: 44 },
  stacked: { flexDirection: 'column', gap: 0 },
  half: { flex: 1 },
  side: { maxWidth: '100%', gap: 2, borderRadius: radius.sm },
  form: { justifyContent: 'center', marginHorizontal: -space.sm },
  centered: { justifyContent: 'center' },
});
