import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { usePaged } from '../../context/usePaged';
import { RECORD_TYPES } from '../../domain/records';
import {
  bringBackLostText,
  eraseLostText,
  listLostTexts,
  LOST_TEXTS,
  type LostText,
} from '../../services/database/lostTexts';
import {
  DAYS_KEPT,
  eraseForever,
  listDeletions,
  restoreAncestors,
  restoreDeletion,
  type Deletion,
} from '../../services/recentlyDeleted';
import { goBack } from '../navigate';
import { Screen } from '../shared/Screen';
import { DeletedCard } from './DeletedCard';

function cardFor(item: Deletion | LostText): ReactElement {
  const { type, fields } = item;
  return 'ids' in item ? (
    <DeletedCard
      type={type}
      fields={fields}
      since={item.deletedAt}
      count={item.ids.length}
      restore={(tx) => restoreDeletion(tx, item)}
      erase={(tx) => eraseForever(tx, item.ids)}
    />
  ) : (
    <DeletedCard
      whole
      type={type}
      fields={fields}
      since={item.lostAt}
      restore={(tx) =>
        restoreAncestors(tx, [item.recordId]).then(() => bringBackLostText(tx, item.id))
      }
      erase={(tx) => eraseLostText(tx, item.id)}
    />
  );
}

export function DeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const [part, setPart] = useState<'records' | 'texts'>('records');
  const lists = {
    records: usePaged(['deletions'], RECORD_TYPES, listDeletions),
    texts: usePaged(['lostTexts'], [LOST_TEXTS], listLostTexts),
  };
  return (
    <Screen title={t('deleted.title')}>
      <CardList<Deletion | LostText>
        separate
        items={lists[part].items}
        onEndReached={lists[part].more}
        renderRow={cardFor}
        header={
          <ChipChoice
            wrap
            options={(['records', 'texts'] as const).map((value) => ({
              value,
              label: t(`deleted.${value}`),
            }))}
            value={part}
            onChange={setPart}
          />
        }
        empty={
          <EmptyState
            icon={part === 'records' ? 'trash-outline' : 'git-compare-outline'}
            message={t(`deleted.empty.${part}`, { count: DAYS_KEPT })}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
