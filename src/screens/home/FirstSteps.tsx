import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useWrite } from '../../context/actions';
import { useLive, useLocal } from '../../context/live';
import { hasAny } from '../../services/firstSteps';
import { space } from '../../styles/theme';
import { go } from '../navigate';

const STEPS = [
  { type: 'moveRows', icon: 'grid-outline', tone: 'cyan', screen: 'Frames' },
  { type: 'matchupNotes', icon: 'people-outline', tone: 'purple', screen: 'Matchups' },
  { type: 'playerProfiles', icon: 'trophy-outline', tone: 'orange', screen: 'Players' },
] as const;
const TYPES = STEPS.map(({ type }) => type);

/** Points to the parts of a game that have no card on Home, until each is begun or it is hidden. */
export function FirstSteps({ gameId }: { gameId: string }): ReactElement | null {
  const { t } = useTranslation();
  const write = useWrite();
  const hiddenKey = `firstStepsHidden:${gameId}`;
  const hidden = useLocal<true>(hiddenKey);
  const begun = useLive(['firstSteps', gameId], TYPES, (db) =>
    Promise.all(TYPES.map((type) => hasAny(db, type, gameId))),
  );
  const left = STEPS.filter((_, at) => begun && !begun[at]);
  if (hidden !== null || left.length === 0) return null;
  return (
    <Column gap={space.xs}>
      <SectionHeader title={t('home.getStarted')}>
        <IconButton
          icon="close"
          tone="muted"
          label={t('home.hideSteps')}
          onPress={() => write((tx) => tx.setLocal(hiddenKey, true))}
        />
      </SectionHeader>
      <RowCard>
        {left.map(({ type, screen, ...look }) => (
          <Row
            key={type}
            {...look}
            title={t(`home.steps.${type}.title`)}
            subtitle={t(`home.steps.${type}.hint`)}
            onPress={() => go(screen)}
          />
        ))}
      </RowCard>
    </Column>
  );
}
