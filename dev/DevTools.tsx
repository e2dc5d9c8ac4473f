import { Asset } from 'expo-asset';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Button } from '../src/components/Button';
import { Icon } from '../src/components/Icon';
import { Sheet } from '../src/components/Sheet';
import { Text } from '../src/components/Text';
import { useWrite } from '../src/context/actions';
import { useStore } from '../src/context/workspace';
import type { Transaction } from '../src/services/database/transaction';
import { searchEverything } from '../src/services/search/searchEverything';
import { radius, space } from '../src/styles/theme';
import { makeStyles } from '../src/styles/useTheme';
import { BillingControls } from './billing/BillingControls';
import { addSample, type SampleIds } from './sample';

/** The sample, with its replays linked to a drawn clip that the dev server serves. */
function addPlayableSample(tx: Transaction): Promise<SampleIds> {
  const { uri } = Asset.fromModule(require('./sample/replay.mp4'));
  return addSample(tx, new URL(uri, globalThis.location?.href).href);
}

function DevMenu({ onClose }: { onClose: () => void }): ReactElement {
  const write = useWrite();
  return (
    <Sheet title="Dev menu" onClose={onClose}>
      <Text tone="muted">Two games of made-up notes, frames, training and rivals.</Text>
      <Button
        icon="flask-outline"
        label="Load the sample workspace"
        onPress={() => write(addPlayableSample, { onDone: onClose })}
      />
      <BillingControls />
    </Sheet>
  );
}

/** The dev menu's handle, and `globalThis.hitstop` for the console and for browser tests. */
export function DevTools(): ReactElement {
  const store = useStore();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const [hidden, setHidden] = useState(false);
  useEffect(() => {
    const hitstop = {
      store,
      loadSample: () => store.write(addPlayableSample),
      search: searchEverything.bind(null, store),
      hideDevMenu: () => setHidden(true),
    };
    Object.assign(globalThis, { hitstop });
  }, [store]);

  return (
    <>
      {!hidden && (
        <Pressable
          role="button"
          aria-label="Dev menu"
          style={styles.handle}
          onPress={() => setOpen(true)}
        >
          <Icon name="construct" size={10} tone="purple" />
        </Pressable>
      )}
      {open && <DevMenu onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  // No wider than the narrowest page margin, so that it covers none of the app's controls.
  handle: {
    position: 'absolute',
    left: 0,
    top: '58%',
    width: space.gap,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
    backgroundColor: theme.tint.purple,
  },
}));
