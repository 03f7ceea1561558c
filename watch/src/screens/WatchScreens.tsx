import { StyleSheet, View } from 'react-native';
import { useWatchState } from '../state/watchContext';
import { AmbientScreen } from './Ambient/AmbientScreen';
import { WatchPager } from './WatchPager';

/** Hides the pages instead of unmounting them, so that they keep their scroll positions. */
export function WatchScreens() {
  const screenState = useWatchState((state) => state.screenState);
  const arePagesHidden = screenState !== 'on';
  return (
    <>
      <View
        // A flattened view would detach its children whenever its opacity changes.
        collapsable={false}
        aria-hidden={arePagesHidden}
        style={[styles.pages, arePagesHidden && styles.hidden]}
      >
        <WatchPager />
      </View>
      {screenState === 'ambient' && <AmbientScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
