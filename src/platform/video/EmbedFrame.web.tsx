import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { EmbedFrameProps, EmbedHandle } from './types';

export function EmbedFrame({ page, label, onMessage, ref }: EmbedFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    command: (command) => (frame.current?.contentWindow as EmbedHandle | null)?.command(command),
  }));
  useEffect(() => {
    const receive = (event: MessageEvent<string>): void => {
      if (event.source === frame.current?.contentWindow) onMessage(event.data);
    };
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [onMessage]);
  return (
    <iframe
      ref={frame}
      title={label}
      srcDoc={page(location.origin)}
      allow="autoplay *; encrypted-media *; fullscreen *"
      // A click on the video takes the keyboard with it, and the app's keys would stay dead.
      onMouseLeave={(event) => event.currentTarget.blur()}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
