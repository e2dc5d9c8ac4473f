import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Inline } from '../../components/Layout';
import { Page } from '../../components/Page';
import { useDelete } from '../../context/actions';
import { useMainCharacter } from '../../context/games';
import type { Game } from '../../services/games';
import type { Tech } from '../../services/techs';
import { goBack } from '../navigate';
import { Byline } from '../shared/Byline';
import { LiveText } from '../shared/LiveText';
import { OriginLink } from '../shared/OriginLink';
import { Screen } from '../shared/Screen';
import { useAddToFocus } from '../shared/useAddToFocus';
import { DrillSheet } from '../training/drills/DrillSheet';
import { Notation } from './Notation';
import { TechSheet } from './TechSheet';

export function TechDetailScreen({ game, tech }: { game: Game; tech: Tech }): ReactElement {
  const { t } = useTranslation();
  const remove = useDelete();
  const addToFocus = useAddToFocus('tech', tech);
  const main = useMainCharacter(game);
  const [sheet, setSheet] = useState<'edit' | 'drill' | null>(null);
  const close = (): void => setSheet(null);
  const { id, gameId, characterId, name, inputs, description } = tech;
  const about = { gameId, characterIds: [characterId ?? main?.id ?? null] };

  return (
    <Screen
      title={name}
      actions={[
        { icon: 'create-outline', label: t('tech.edit'), onPress: () => setSheet('edit') },
        {
          icon: 'trash-outline',
          label: t('tech.delete'),
          onPress: () => remove('techs', id, goBack),
        },
      ]}
    >
      <Page>
        <Byline gameId={gameId} characterId={characterId} tags={tech.tags} />
        {inputs.trim() !== '' && (
          <Card>
            {game.notation !== 'plain' && (
              <Notation inputs={inputs} notation={game.notation} size={36} />
            )}
            <Field label={t('tech.inputs')}>
              <LiveText text={inputs} {...about} />
            </Field>
          </Card>
        )}
        {description.trim() !== '' && (
          <Card>
            <Field label={t('tech.description')}>
              <LiveText text={description} {...about} />
            </Field>
          </Card>
        )}
        <OriginLink origin={tech.origin} />
        <Inline wrap>
          <Button grow icon="flag-outline" label={t('tech.addToFocus')} onPress={addToFocus} />
          <Button
            grow
            kind="secondary"
            icon="barbell-outline"
            label={t('tech.makeDrill')}
            onPress={() => setSheet('drill')}
          />
        </Inline>
      </Page>
      {sheet === 'edit' && (
        <TechSheet gameId={gameId} tech={tech} onSaved={close} onClose={close} />
      )}
      {sheet === 'drill' && (
        <DrillSheet
          gameId={gameId}
          prefill={{ name, description: [inputs, description].filter(Boolean).join('\n\n') }}
          origin={tech.origin}
          onClose={close}
        />
      )}
    </Screen>
  );
}
