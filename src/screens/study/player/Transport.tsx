import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '../../../components/Button';
import { Chip, ChipChoice } from '../../../components/Chip';
import { Column, Inline } from '../../../components/Layout';
import { usePlayer } from '../../../context/player';
import { setRate, skip, stepFrames, toggleLoop } from '../../../context/playerActions';
import { SKIP_SEC } from '../../../domain/replays/playback';
import { space } from '../../../styles/theme';
import { makeStyles, useTheme } from '../../../styles/useTheme';
import { PlayButton } from './PlayButton';

/** Speed, skips, single frames, play and the loop. What the source cannot do is left out. */
export function Transport(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = useTheme();
  const tight = useWindowDimensions().width < 360;
  const rate = usePlayer((player) => player.rate);
  const rates = usePlayer(useShallow((player) => player.rates));
  const steps = usePlayer((player) => !!player.frameRate);
  const loopAction = usePlayer(({ loop }) => (!loop ? 'start' : loop.end ? 'clear' : 'end'));
  const [choosing, setChoosing] = useState(false);
  const looping = loopAction !== 'start';

  return (
    <Column gap={space.sm}>
      <Inline gap={0} wrap style={[styles.row, tight && styles.tight]}>
        {rates.length > 1 && (
          <Chip
            label={t('video.rate', { rate })}
            aria-label={t('video.speed', { rate })}
            aria-expanded={choosing}
            style={[styles.rate, !tight && styles.roomyRate]}
            onPress={() => setChoosing(!choosing)}
          />
        )}
        <IconButton icon="play-back" label={t('video.back')} onPress={() => skip(-SKIP_SEC)} />
        {steps && (
          <IconButton
            icon="caret-back"
            label={t('video.previousFrame')}
            onPress={() => stepFrames(-1)}
          />
        )}
        <PlayButton color={onFill} style={[styles.play, !tight && styles.large]} />
        {steps && (
          <IconButton
            icon="caret-forward"
            label={t('video.nextFrame')}
            onPress={() => stepFrames(1)}
          />
        )}
        <IconButton icon="play-forward" label={t('video.forward')} onPress={() => skip(SKIP_SEC)} />
        <IconButton
          icon="repeat"
          label={t(`video.loop.${loopAction}`)}
          color={loopAction === 'clear' ? onFill : undefined}
          style={[looping && styles.marking, loopAction === 'clear' && styles.looping]}
          onPress={toggleLoop}
        />
      </Inline>
      {choosing && (
        <ChipChoice
          options={rates.map((value) => ({ value, label: t('video.rate', { rate: value }) }))}
          value={rate}
          onChange={(chosen) => {
            setRate(chosen);
            setChoosing(false);
          }}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { justifyContent: 'space-around' },
  tight: { marginHorizontal: -14 },
  rate: { paddingHorizontal: 2 },
  roomyRate: { minWidth: 54 },
  play: { backgroundColor: theme.primary },
  large: { width: 54, height: 54 },
  marking: { borderWidth: 2, borderColor: theme.accent },
  looping: { backgroundColor: theme.accent },
}));
