import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Launch } from './screens/launch/Launch';
import { Navigator } from './screens/Navigator';
import type { Services } from './services';
import { Notices } from './ui/Notices';
import { Projecting } from './ui/Projecting';
import { Themed } from './ui/Themed';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed>
          <Projecting>
            <Notices>
              <Launch services={services}>
                <Navigator />
              </Launch>
            </Notices>
          </Projecting>
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
