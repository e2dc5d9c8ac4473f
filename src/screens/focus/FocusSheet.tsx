import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { showToast } from '../../context/toasts';
import { useForm } from '../../context/useForm';
import { FOCUS_KINDS } from '../../domain/records/training';
import { characterNamed } from '../../services/characters';
import type { Transaction } from '../../services/database/transaction';
import { addFocusItem, editFocusItem, type NamedFocusItem } from '../../services/focus';
import { findPicked, NOTHING_PICKED, type Picked } from '../../services/picks';
import { CharacterField } from '../shared/CharacterField';
import { FormSheet } from '../shared/FormSheet';
import { PickField } from '../shared/PickField';
import { newDraftName, type PrefilledProps } from '../shared/prefilled';
import { focusLabel } from './useFocus';

interface Values {
  refType: NamedFocusItem['refType'];
  text: string;
  tech: Picked;
  matchup: string;
}

function valuesOf(item: NamedFocusItem | undefined, text = ''): Values {
  const blank: Values = { refType: 'text', text, tech: NOTHING_PICKED, matchup: '' };
  if (!item) return blank;
  // With its link gone, an item goes on as plain words.
  if (!item.linked) return { ...blank, text: focusLabel(item) };
  const { refType, refId: id, refName: name } = item;
  const link = refType === 'tech' ? { tech: { id, name } } : { matchup: name };
  return { ...blank, ...link, refType, text: item.text ?? '' };
}

async function linkOf(tx: Transaction, gameId: string, values: Values): Promise<string | null> {
  if (values.refType === 'text') return null;
  if (values.refType === 'tech') return findPicked(tx, 'techs', gameId, values.tech);
  return (await characterNamed(tx, gameId, values.matchup, 'matchup'))?.id ?? null;
}

/** Adds a Focus item or, given one, edits it. */
export function FocusSheet(
  props: PrefilledProps<'text'> & { item?: NamedFocusItem },
): ReactElement {
  const { gameId, item, prefill, origin, onClose } = props;
  const { t } = useTranslation();
  const form = useForm({
    draftKey: `focus:${item?.id ?? newDraftName(props)}`,
    initial: valuesOf(item, prefill?.text),
    save: async (tx, values) => {
      const { refType, text } = values;
      const subject = { refType, text, refId: await linkOf(tx, gameId, values) };
      return item
        ? editFocusItem(tx, item.id, subject)
        : addFocusItem(tx, { ...subject, gameId, origin });
    },
    onSaved: () => {
      onClose();
      if (!item) showToast(t('focus.added'));
    },
  });
  const { refType } = form.values;

  return (
    <FormSheet
      title={t(item ? 'focus.edit' : 'focus.add')}
      form={form}
      deletes={['focusItems', item?.id]}
      onClose={onClose}
    >
      <ChipChoice
        wrap
        options={FOCUS_KINDS.map((value) => ({ value, label: t(`focus.kinds.${value}`) }))}
        {...form.field('refType')}
      />
      {refType === 'tech' && (
        <PickField
          type="techs"
          gameId={gameId}
          label={t('kinds.techs')}
          placeholder={t('focus.searchTech')}
          {...form.field('tech')}
        />
      )}
      {refType === 'matchup' && (
        <CharacterField gameId={gameId} label={t('focus.opponent')} {...form.field('matchup')} />
      )}
      <TextField
        multiline
        autoFocus={!item}
        label={t(refType === 'text' ? 'focus.goal' : 'focus.optionalGoal')}
        placeholder={t('focus.example')}
        {...form.field('text')}
      />
    </FormSheet>
  );
}
