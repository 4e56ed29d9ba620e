import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { navigationTheme } from '../ui/theme';
import { AnalysisScreen } from './analysis/AnalysisScreen';
import { FaceEditorScreen } from './faceEditor/FaceEditorScreen';
import { GreetingScreen } from './greeting/GreetingScreen';
import { HelpScreen } from './help/HelpScreen';
import { KaraokeScreen } from './karaoke/KaraokeScreen';
import { LibraryScreen } from './library/LibraryScreen';
import { LicensesScreen } from './licenses/LicensesScreen';
import { LyricsScreen } from './lyrics/LyricsScreen';
import { NightScreen } from './night/NightScreen';
import { useNightRoute } from './night/useNightRoute';
import { NightOptionsScreen } from './nightOptions/NightOptionsScreen';
import { NightVideoScreen } from './nightVideo/NightVideoScreen';
import { PlaylistScreen } from './playlist/PlaylistScreen';
import { PrivacyScreen } from './privacy/PrivacyScreen';
import { ProjectorScreen } from './projector/ProjectorScreen';
import { RenderScreen } from './render/RenderScreen';
import type { Routes } from './routes';
import { ORDINARY, PROJECTED, SHEET } from './screenOptions';
import { SettingsScreen } from './settings/SettingsScreen';
import { ShowEditorScreen } from './showEditor/ShowEditorScreen';
import { SyncScreen } from './sync/SyncScreen';
import { TrimScreen } from './trim/TrimScreen';
import { UnlockNotice } from './unlock/UnlockNotice';
import { UnlockScreen } from './unlock/UnlockScreen';
import { VideoNotice } from './video/VideoNotice';
import { VideoScreen } from './video/VideoScreen';
import { PerformanceNotices } from '../components/playback/PerformanceNotices';
import { StageInFront } from '../components/stage/Stage';

const Stack = createNativeStackNavigator<Routes>();

function ScreenLayout({ children }: { children: ReactNode }) {
  return <StageInFront value={useIsFocused()}>{children}</StageInFront>;
}

export function Navigator() {
  const nightRoute = useNightRoute();
  return (
    <NavigationContainer theme={navigationTheme} {...nightRoute}>
      {/* Dialogs render at this host, inside the app's and the navigator's contexts. */}
      <Portal.Host>
        <Stack.Navigator
          screenOptions={ORDINARY}
          screenLayout={(screen) => <ScreenLayout {...screen} />}
        >
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Analysis" component={AnalysisScreen} options={SHEET} />
          <Stack.Screen name="Greeting" component={GreetingScreen} />
          <Stack.Screen name="ShowEditor" component={ShowEditorScreen} />
          <Stack.Screen name="FaceEditor" component={FaceEditorScreen} />
          <Stack.Screen name="Lyrics" component={LyricsScreen} />
          <Stack.Screen name="Trim" component={TrimScreen} />
          <Stack.Screen name="Render" component={RenderScreen} />
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="Projector" component={ProjectorScreen} options={PROJECTED} />
          <Stack.Screen name="Playlist" component={PlaylistScreen} />
          <Stack.Screen name="NightOptions" component={NightOptionsScreen} />
          <Stack.Screen name="Night" component={NightScreen} options={PROJECTED} />
          <Stack.Screen name="NightVideo" component={NightVideoScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="Karaoke" component={KaraokeScreen} />
          <Stack.Screen name="Unlock" component={UnlockScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
      </Portal.Host>
      <PerformanceNotices />
      <UnlockNotice />
      <VideoNotice />
    </NavigationContainer>
  );
}
