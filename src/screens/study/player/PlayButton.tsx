import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button';
import type { TouchableProps } from '../../../components/Touchable';
import { usePlayer } from '../../../context/player';
import { togglePlay } from '../../../context/playerActions';

export function PlayButton(look: Pick<TouchableProps, 'style'> & { color?: string }): ReactElement {
  const { t } = useTranslation();
  const ready = usePlayer((player) => player.ready);
  const action = usePlayer((player) => (player.playing ? 'pause' : 'play'));
  return (
    <IconButton
      icon={action}
      label={t(`video.${action}`)}
      disabled={!ready}
      onPress={togglePlay}
      {...look}
    />
  );
}
