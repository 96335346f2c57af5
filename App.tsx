import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Root } from './src/navigation/Root';
import { DeviceFrame } from './src/preview/DeviceFrame';
import { useUi } from './src/store/ui';

export function App(): ReactElement {
  // Nothing is drawn until the stored state is in, so no frame shows another mode or theme.
  const isReady = useUi((ui) => ui.isReady);
  return (
    <DeviceFrame>
      <GestureHandlerRootView>{isReady && <Root />}</GestureHandlerRootView>
    </DeviceFrame>
  );
}
