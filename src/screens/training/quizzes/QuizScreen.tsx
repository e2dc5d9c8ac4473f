import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRecord } from '../../../context/live';
import { usePaged } from '../../../context/usePaged';
import type { Quiz } from '../../../services/quizzes';
import { useParams } from '../../navigate';
import type { Routes } from '../../routes';
import { useEditing } from '../../shared/useEditing';
import { DetailScreen } from '../DetailScreen';
import { Headline } from '../Headline';
import { CardRow } from './CardRow';
import { CardSheet } from './CardSheet';
import { PastRuns } from './PastRuns';
import { QuizSheet } from './QuizSheet';
import { useQuizFacts } from './useQuizFacts';

export function QuizScreen({ quiz }: { quiz: Quiz }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes, 'Training'>>();
  const { id, gameId } = quiz;
  const facts = useQuizFacts(quiz);
  const cards = usePaged(['quizCards', id], ['quizCards'], (db, limit) =>
    db.list('quizCards', { where: { quizId: id }, limit }),
  );
  const sheet = useEditing(cards.items);
  const addCard = { icon: 'add', label: t('quizzes.addCard'), onPress: sheet.add } as const;

  // A card named in the address, as search does, opens at once however far down it is.
  const linked = useRecord('quizCards', useParams<'Training'>().cardId);
  const closeCard = linked ? () => navigation.setParams({ cardId: undefined }) : sheet.close;

  return (
    <DetailScreen
      type="quizzes"
      id={id}
      name={quiz.title}
      editSheet={(onClose) => <QuizSheet gameId={gameId} quiz={quiz} onClose={onClose} />}
    >
      <CardList
        items={cards.items}
        onEndReached={cards.more}
        empty={<EmptyState icon="albums-outline" message={t('quizzes.noCards')} action={addCard} />}
        header={
          !!facts.size &&
          !!cards.items?.length && (
            <>
              <Headline figure={facts.size} caption={facts.lastScore}>
                <Button {...facts.start} />
              </Headline>
              <PastRuns quizId={id} />
              <SectionHeader title={t('quizzes.cards')}>
                <Button compact kind="plain" {...addCard} />
              </SectionHeader>
            </>
          )
        }
        renderRow={(card) => <CardRow card={card} onPress={() => sheet.edit(card)} />}
      />
      {(linked || sheet.open) && (
        <CardSheet gameId={gameId} quiz={quiz} card={linked ?? sheet.item} onClose={closeCard} />
      )}
    </DetailScreen>
  );
}
