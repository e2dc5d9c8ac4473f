import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { usePlayer } from '../../../context/player';
import { closePlayer } from '../../../context/playerActions';
import { radius } from '../../../styles/theme';
import { makeStyles } from '../../../styles/useTheme';

interface Props {
  height: number;
  rounded: boolean;
  /** Shown when there is no picture to cover it. */
  children: ReactNode;
}

const isOwner = (owner: string): boolean => usePlayer.getState().stage?.owner === owner;

/**
 * Holds the video's place while its screen is in front. The video is drawn over it from above the
 * navigator, so a stage must not scroll.
 */
export function Stage({ height, rounded, children }: Props): ReactElement {
  const styles = useStyles();
  const focused = useIsFocused();
  const owner = useId();
  const view = useRef<View>(null);

  useLayoutEffect(() => {
    if (!focused) return undefined;
    usePlayer.setState({ stage: { owner } });
    return () => {
      if (!isOwner(owner)) return;
      const { kept, failure } = usePlayer.getState();
      if (kept && !failure) usePlayer.setState({ stage: null });
      else closePlayer();
    };
  }, [focused, owner]);

  const measure = (): void =>
    view.current?.measure((_x, _y, width, tall, left, top) => {
      const frame = { left, top, width, height: tall };
      if (isOwner(owner)) usePlayer.setState({ stage: { owner, frame } });
    });
  // A stage can move without changing size, which a browser does not report as layout.
  useEffect(measure);

  return (
    <View
      ref={view}
      style={[styles.stage, rounded && styles.rounded, { height }]}
      onLayout={measure}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  stage: { overflow: 'hidden', backgroundColor: theme.video },
  rounded: { borderRadius: radius.md },
}));
