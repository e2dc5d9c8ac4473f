import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { useDroppedFiles } from '../../../context/droppedFiles';
import { describeError } from '../../../context/toasts';
import { useDraft } from '../../../context/useDraft';
import { readVideoLink, type VideoLink } from '../../../domain/replays/videoLink';
import type { PickedVideo } from '../../../platform/video/types';
import { droppedVideo } from '../../../platform/video/videoFiles';
import { useAttachVideo, useVideoPicker } from '../useVideoFiles';
import { ReplaySheet } from './ReplaySheet';

/** Takes a pasted link, or a picked or dropped file, and asks for its details. */
export function AddReplay({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft<{ text: string }>(`replayLink:${gameId}`);
  const [error, setError] = useState<string>();
  const [link, setLink] = useState<VideoLink | null>(null);
  const [video, setVideo] = useState<PickedVideo | null>(null);
  const picker = useVideoPicker(setVideo);
  const attach = useAttachVideo();
  useDroppedFiles('video', ([file]) => file && setVideo(droppedVideo(file)));

  const { text = '' } = draft.typed;
  const addLink = (): void => {
    try {
      setLink(readVideoLink(text));
    } catch (refusal) {
      setError(describeError(refusal));
    }
  };
  return (
    <Card>
      <TextField
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('queue.link')}
        placeholder={t('queue.linkPlaceholder')}
        value={text}
        error={error}
        onChange={(typed) => {
          draft.change({ text: typed });
          setError(undefined);
        }}
        onSubmit={addLink}
      />
      <Inline wrap>
        <Button grow icon="link" label={t('queue.addLink')} onPress={addLink} />
        <Button
          grow
          kind="secondary"
          icon="folder-open-outline"
          label={t('queue.pickFile')}
          onPress={picker.pick}
        />
      </Inline>
      {picker.refusal}
      {link && (
        <ReplaySheet
          replay={{ gameId, source: 'link', uri: link.url, startSec: link.startSec }}
          onSaved={draft.discard}
          onOpenedOther={draft.discard}
          onClose={() => setLink(null)}
        />
      )}
      {video && !link && (
        <ReplaySheet
          key={video.name}
          replay={{ gameId, source: 'localFile', uri: video.name, startSec: 0 }}
          onSaved={({ id }) => attach(id, video)}
          onClose={() => setVideo(null)}
        />
      )}
    </Card>
  );
}
