import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { Inline } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { usePlayer } from '../../../context/player';
import { reloadVideo } from '../../../context/playerActions';
import { linkAt, linkOf } from '../../../domain/replays/videoLink';
import { openOutside } from '../../../platform/openOutside';
import { openAccessSettings } from '../../../platform/video/videoFiles';
import type { Replay } from '../../../services/studyQueue';
import { darkTheme, space } from '../../../styles/theme';
import { ThemeContext } from '../../../styles/useTheme';
import { useAttachVideo, useVideoPicker } from '../useVideoFiles';

/** Fills the stage when the video failed, or is Twitch's: why, and what can be done. */
export function NoPicture({ replay }: { replay: Replay }): ReactElement {
  const { t } = useTranslation();
  const failure = usePlayer((player) => player.failure);
  const attach = useAttachVideo();
  const picker = useVideoPicker((video) => attach(replay.id, video));
  const link = linkOf(replay);
  const locked = failure === 'fileLocked';

  const actions: ButtonProps[] = [];
  if (failure === 'fileRefused' && openAccessSettings) {
    actions.push({ label: t('video.openSettings'), onPress: openAccessSettings });
  }
  if (failure && failure !== 'fileMissing') {
    const label = t(locked ? 'video.allow' : 'video.retry');
    actions.push({ label, onPress: () => reloadVideo(replay.id) });
  }
  actions.push(
    link
      ? {
          label: t(failure ? 'video.openInBrowser' : 'video.openTwitch'),
          onPress: () => openOutside(linkAt(link, usePlayer.getState().time)),
        }
      : { label: t('video.findAgain'), onPress: picker.pick },
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ThemeContext value={darkTheme}>
        <Text role={failure ? 'alert' : undefined} variant="heading" centered>
          {t(!failure ? 'video.twitchTitle' : locked ? 'video.lockedTitle' : 'video.unavailable')}
        </Text>
        <Text variant="small" tone="muted" centered style={styles.reason}>
          {t(failure ? `video.failures.${failure}` : 'video.twitchMessage', { name: replay.uri })}
        </Text>
        <Inline wrap style={styles.actions}>
          {actions.map((action, at) => (
            <Button key={action.label} compact kind={at ? 'secondary' : 'primary'} {...action} />
          ))}
        </Inline>
      </ThemeContext>
      {picker.refusal}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  reason: { width: '100%', maxWidth: 420 },
  actions: { justifyContent: 'center', marginTop: space.xs },
});
