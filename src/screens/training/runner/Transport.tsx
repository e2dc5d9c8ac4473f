import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { RunStep } from '../../../domain/planRun';
import { space } from '../../../styles/theme';
import { BigButton } from '../BigButton';
import type { RunControls } from './useRunControls';

interface Props {
  controls: RunControls;
  paused: boolean;
  next?: RunStep;
}

/** Previous, pause and skip, over what comes next. */
export function Transport({ controls, paused, next }: Props): ReactElement {
  const { t } = useTranslation();
  const { back, togglePause, skip, finish } = controls;
  return (
    <>
      <Inline gap={space.gap}>
        <BigButton
          tone="cyan"
          icon="play-skip-back"
          aria-label={t('planRun.previous')}
          onPress={back}
        />
        <BigButton
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'training.resume' : 'planRun.pause')}
          style={styles.pause}
          onPress={togglePause}
        />
        <BigButton
          tone="cyan"
          icon="play-skip-forward"
          aria-label={t('planRun.skip')}
          onPress={skip}
        />
      </Inline>
      <Inline wrap>
        <Text variant="label" tone="muted" style={styles.next}>
          {next ? t('planRun.next', { name: next.name }) : t('planRun.last')}
        </Text>
        <Button compact kind="plain" label={t('planRun.finish')} onPress={finish} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  pause: { flex: 2.4, minHeight: 80 },
  next: { flexGrow: 1, flexBasis: 140, paddingLeft: space.sm },
});
