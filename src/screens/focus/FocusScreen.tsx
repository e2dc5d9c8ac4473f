import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { ReorderList } from '../../components/ReorderList';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useWrite } from '../../context/actions';
import { showError } from '../../context/toasts';
import { FOCUS_SLOTS, type NamedFocusItem } from '../../services/focus';
import { Screen } from '../shared/Screen';
import { useEditing } from '../shared/useEditing';
import { WithGame } from '../shared/WithGame';
import { FocusRow } from './FocusRow';
import { FocusSheet } from './FocusSheet';
import { FreeSlots } from './FreeSlots';
import { focusLabel, useActiveFocus, useDoneFocus, useToggleDone } from './useFocus';

function FocusList({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const toggle = useToggleDone();
  const active = useActiveFocus(gameId);
  const done = useDoneFocus(gameId);
  const sheet = useEditing(active?.concat(done.items ?? []));
  const used = active?.length ?? 0;

  const add = (): void => (used < FOCUS_SLOTS ? sheet.add() : showError(t('focus.full')));
  const rowOf = (item: NamedFocusItem): ReactElement => (
    <FocusRow item={item} onToggle={toggle} onEdit={() => sheet.edit(item)} />
  );
  const freeSlots = <FreeSlots used={used} onFill={add} />;

  return (
    <Screen
      title={t('sections.Focus')}
      actions={[{ icon: 'add', label: t('focus.add'), onPress: add }]}
    >
      {active && (
        <CardList
          items={done.items}
          renderRow={rowOf}
          onEndReached={done.more}
          header={
            <>
              <SectionHeader title={t('focus.now')}>
                <Text variant="small" tone="muted">
                  {t('focus.used', { used, slots: FOCUS_SLOTS })}
                </Text>
              </SectionHeader>
              {used > FOCUS_SLOTS && <Banner tone="orange" message={t('focus.over')} />}
              {used === 0 ? (
                <>
                  <Text tone="muted">{t('focus.empty')}</Text>
                  {freeSlots}
                </>
              ) : (
                <ReorderList
                  items={active}
                  labelOf={focusLabel}
                  renderRow={rowOf}
                  onReorder={(ids) => write((tx) => tx.reorder('focusItems', ids))}
                >
                  {freeSlots}
                </ReorderList>
              )}
              {!!done.items?.length && <SectionHeader title={t('focus.doneTitle')} />}
            </>
          }
        />
      )}
      {sheet.open && <FocusSheet gameId={gameId} item={sheet.item} onClose={sheet.close} />}
    </Screen>
  );
}

export function FocusScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithGame title={t('sections.Focus')}>{({ id }) => <FocusList gameId={id} />}</WithGame>;
}
