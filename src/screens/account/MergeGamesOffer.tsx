import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { useGames } from '../../context/games';
import { repeatedGames } from '../../domain/sameGames';
import { later } from '../later';

const MergeGamesSheet = later('MergeGamesSheet');

/** Offers to join games that have the same name, as when two devices each added it. */
export function MergeGamesOffer(): ReactElement | null {
  const { t } = useTranslation();
  const repeated = repeatedGames(useGames() ?? []);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = repeated.find(({ id }) => id === chosenId);
  if (repeated.length === 0) return null;

  return (
    <Column>
      {repeated.map(({ id, name }) => (
        <Banner key={id} icon="git-merge" message={t('sync.sameGames', { name })}>
          <Button
            compact
            kind="plain"
            label={t('sync.merge')}
            aria-label={t('sync.mergeNamed', { name })}
            onPress={() => setChosenId(id)}
          />
        </Banner>
      ))}
      {chosen && <MergeGamesSheet game={chosen} onClose={() => setChosenId(null)} />}
    </Column>
  );
}
