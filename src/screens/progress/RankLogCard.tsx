import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../context/useFormat';
import { useToday } from '../../context/useToday';
import { isDay } from '../../domain/days';
import type { RankEntry } from '../../domain/ranks';
import { usualLabel, type Standings } from '../../services/progress';
import { radius, space } from '../../styles/theme';
import { FormNotices } from '../shared/FormSheet';
import { RankFields } from './RankFields';
import { useRankForm } from './useRankForm';

const DETAILS = ['character', 'date', 'note'] as const;

interface Props {
  gameId: string;
  standings: Standings;
  /** The character that a new entry starts with. */
  character: string;
  /** There is room to show every field from the start. */
  roomy: boolean;
  onSaved: (entry: RankEntry) => void;
}

/** The form for a new entry. It starts from the last one, so a usual entry is a number and Save. */
export function RankLogCard({ gameId, standings, character, roomy, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { lastLogged } = standings;
  const [unfolded, setUnfolded] = useState(roomy || !lastLogged);
  const form = useRankForm({
    gameId,
    initial: { points: '', character, date: today, note: '' },
    labelFor: (name) => usualLabel(standings, name),
    onSaved: (entry) => {
      if (!lastLogged) setUnfolded(roomy);
      onSaved(entry);
    },
  });
  const open = unfolded || DETAILS.some((name) => form.field(name).error);
  const { date } = form.values;
  const day = date === today ? t('progress.today') : isDay(date) && format.day(date);
  const summary = [form.values.character.trim(), day].filter(Boolean).join(' · ');

  return (
    <Card role="form" aria-label={t('progress.log')}>
      <Text role="heading" aria-level={2} variant="strong">
        {t('progress.log')}
      </Text>
      <FormNotices form={form} />
      <RankFields gameId={gameId} form={form} folded={!open} />
      <Inline gap={space.gap}>
        <Touchable
          aria-label={t('progress.details', { summary })}
          aria-expanded={open}
          style={styles.toggle}
          onPress={() => setUnfolded(!open)}
        >
          <Text variant="label" tone="cyan">
            {summary}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="cyan" />
        </Touchable>
        <Inline grow>
          <Button grow label={t('common.save')} onPress={form.submit} />
        </Inline>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    borderRadius: radius.sm,
  },
});
