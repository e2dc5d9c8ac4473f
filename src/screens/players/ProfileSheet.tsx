import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { Column, Inline } from '../../components/Layout';
import { ListField } from '../../components/ListField';
import { TextField } from '../../components/TextField';
import { useCharacters } from '../../context/games';
import { useForm } from '../../context/useForm';
import { readWholeNumber, splitList } from '../../domain/text';
import { saveProfile, type Profile } from '../../services/players';
import { space } from '../../styles/theme';
import { useIsWide } from '../../styles/useTheme';
import { go, goBack } from '../navigate';
import { FormSheet } from '../shared/FormSheet';

/** A wide screen wraps the chips, where a whole roster would bury the rest of the form. */
const MOST_WRAPPED_CHIPS = 12;

const TOTAL = { grow: true, mono: true, inputMode: 'numeric', placeholder: '0' } as const;

interface Props {
  gameId: string;
  profile?: Profile;
  onClose: () => void;
}

/** Adds a player and opens them or, from a screen about one, edits them. */
export function ProfileSheet({ gameId, profile, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const roster = useCharacters(gameId) ?? [];
  const crowded = useIsWide() && roster.length > MOST_WRAPPED_CHIPS;
  const form = useForm({
    draftKey: `player:${profile?.id ?? `new:${gameId}`}`,
    initial: {
      handle: profile?.handle ?? '',
      mains: profile?.mains.join(', ') ?? '',
      notes: profile?.notes ?? '',
      isRival: profile?.isRival ?? true,
      wins: String(profile?.wins || ''),
      losses: String(profile?.losses || ''),
      allGames: profile?.gameId === null,
    },
    save: (tx, values) =>
      saveProfile(tx, gameId, profile, {
        ...values,
        mains: splitList(values.mains),
        wins: readWholeNumber(values.wins) ?? 0,
        losses: readWholeNumber(values.losses) ?? 0,
      }),
    onSaved: ({ id }) => {
      onClose();
      if (!profile) go('Players', { id });
    },
  });
  const [wins, losses] = [form.field('wins'), form.field('losses')];
  return (
    <FormSheet
      title={t(profile ? 'players.edit' : 'players.add')}
      form={form}
      deletes={['playerProfiles', profile?.id]}
      onDeleted={goBack}
      onClose={onClose}
    >
      <TextField
        autoFocus={!profile}
        autoCapitalize="none"
        autoCorrect={false}
        label={t('players.handle')}
        {...form.field('handle')}
      />
      <ListField
        autoCapitalize="words"
        autoCorrect={false}
        label={t('players.mains')}
        suggestions={crowded ? [] : roster.map(({ name }) => name)}
        {...form.field('mains')}
      />
      <TextField
        multiline
        label={t('players.notes')}
        hint={t('players.notesHint')}
        {...form.field('notes')}
      />
      <Column gap={0}>
        <Checkbox label={t('common.allGames')} {...form.field('allGames')} />
        <Checkbox label={t('players.isRival')} {...form.field('isRival')} />
      </Column>
      {(form.values.isRival || !!wins.error || !!losses.error) && (
        <Inline gap={space.gap}>
          <TextField {...TOTAL} label={t('players.startingWins')} {...wins} />
          <TextField {...TOTAL} label={t('players.startingLosses')} {...losses} />
        </Inline>
      )}
    </FormSheet>
  );
}
