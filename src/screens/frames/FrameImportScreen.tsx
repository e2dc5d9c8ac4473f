import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDroppedFiles } from '../../context/droppedFiles';
import type { Game } from '../../services/games';
import { useParams } from '../navigate';
import { Screen } from '../shared/Screen';
import { WithGame } from '../shared/WithGame';
import { ChooseStep } from './importing/ChooseStep';
import { MatchStep } from './importing/MatchStep';
import { PatchStep } from './importing/PatchStep';
import { useImport } from './importing/useImport';

function ImportSteps({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const importer = useImport(game, useParams<'FrameImport'>().characterId);
  useDroppedFiles('table', importer.read);
  if (importer.patch) {
    return (
      <Screen title={t('patchDay.title')}>
        <PatchStep game={game} patch={importer.patch} importer={importer} />
      </Screen>
    );
  }
  return (
    <Screen title={t('frameImport.into', { name: game.name })}>
      {importer.sources.length > 0 ? (
        <MatchStep game={game} importer={importer} />
      ) : (
        <ChooseStep importer={importer} />
      )}
    </Screen>
  );
}

export function FrameImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithGame title={t('frameImport.title')}>{(game) => <ImportSteps game={game} />}</WithGame>
  );
}
