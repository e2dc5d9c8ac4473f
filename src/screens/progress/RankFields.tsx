import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DateField } from '../../components/DateField';
import { Inline } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { space } from '../../styles/theme';
import { CharacterField } from '../shared/CharacterField';
import type { RankForm } from './useRankForm';

/** Points can be negative, and an iPhone's number pad has no minus, in the app or in Safari. */
const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

interface Props {
  gameId: string;
  form: RankForm;
  /** Shows only what a usual entry needs. */
  folded?: boolean;
}

export function RankFields({ gameId, form, folded }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Inline gap={space.gap}>
        <TextField
          grow
          mono
          keyboardType={SIGNED_KEYPAD}
          label={t('progress.points')}
          {...form.field('points')}
        />
        <TextField
          grow
          autoCapitalize="words"
          autoCorrect={false}
          label={t('progress.rank')}
          {...form.field('rankLabel')}
          value={form.rankLabel}
        />
      </Inline>
      {!folded && (
        <>
          <CharacterField
            gameId={gameId}
            label={t('common.character')}
            {...form.field('character')}
          />
          <DateField label={t('common.date')} {...form.field('date')} />
          <TextField label={t('progress.note')} {...form.field('note')} />
        </>
      )}
    </>
  );
}
