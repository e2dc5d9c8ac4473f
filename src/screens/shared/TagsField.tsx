import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Binding } from '../../components/Field';
import { ListField } from '../../components/ListField';
import { useLive } from '../../context/live';
import { distinctNames, splitList } from '../../domain/text';
import { usualTags, type TaggedType } from '../../services/tags';

const MOST_SUGGESTIONS = 8;

interface Props extends Binding<string> {
  type: TaggedType;
  gameId: string;
}

/** Tags, with the player's most used ones a tap away and common ones after them. */
export function TagsField({ type, gameId, ...binding }: Props): ReactElement {
  const { t } = useTranslation();
  const used = useLive(['usualTags', type, gameId], [type], (db) => usualTags(db, type, gameId));
  const suggestions = distinctNames([...(used ?? []), ...splitList(t(`commonTags.${type}`))]);
  return (
    <ListField
      label={t('common.tags')}
      suggestions={suggestions.slice(0, MOST_SUGGESTIONS)}
      {...binding}
    />
  );
}
