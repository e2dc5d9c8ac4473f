import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import type { Binding } from '../../components/Field';
import { Column, Inline } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { scoreText, type Score } from '../../domain/sets';
import { readWholeNumber } from '../../domain/text';
import { space } from '../../styles/theme';

/** How a first to two and a first to three can end. */
const WINS: Score[] = [2, 3].flatMap((myScore) =>
  Array.from({ length: myScore }, (_, theirScore) => ({ myScore, theirScore })),
);
const LOSSES: Score[] = WINS.map((win) => ({ myScore: win.theirScore, theirScore: win.myScore }));

/** A set's score: one tap for the usual ones, typed for the rest. */
export function ScoreFields({
  mine,
  theirs,
}: Record<'mine' | 'theirs', Binding<string>>): ReactElement {
  const { t } = useTranslation();
  const chipFor = (score: Score): ReactElement => (
    <Chip
      key={scoreText(score)}
      role="radio"
      label={scoreText(score)}
      selected={
        readWholeNumber(mine.value) === score.myScore &&
        readWholeNumber(theirs.value) === score.theirScore
      }
      style={styles.chip}
      onPress={() => {
        mine.onChange(String(score.myScore));
        theirs.onChange(String(score.theirScore));
      }}
    />
  );
  return (
    <>
      <Inline gap={space.gap}>
        <TextField grow mono inputMode="numeric" label={t('rivalry.myScore')} {...mine} />
        <TextField grow mono inputMode="numeric" label={t('rivalry.theirScore')} {...theirs} />
      </Inline>
      <Column gap={space.sm}>
        <Inline wrap>{WINS.map(chipFor)}</Inline>
        <Inline wrap>{LOSSES.map(chipFor)}</Inline>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: space.xs } });
