import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardView } from '../keyboard-view/KeyboardView';
import type { KeyboardHost } from './keyboard-host';
import { BackgroundGradient } from './BackgroundGradient';

/** The only subscriber to the scene, so that a new scene does not render the rest of the screen. */
export function DockedKeyboard({ host }: { readonly host: KeyboardHost }): ReactNode {
  const scene = useSyncExternalStore(host.subscribe, host.getScene);
  return (
    <View style={styles.dock}>
      <BackgroundGradient />
      <KeyboardView scene={scene} onInput={host.sendInput} />
    </View>
  );
}

const styles = StyleSheet.create({ dock: { alignSelf: 'center' } });
