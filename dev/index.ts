import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

async function loadDevice() {
  return Platform.OS === 'web'
    ? (await import('./preview/device')).loadPreviewDevice()
    : (await import('./phoneDevice')).phoneDevice;
}

// In a browser, Skia must be loaded before any module that draws is imported.
const DevApp = lazy(async () => {
  const device = await loadDevice();
  const { createDevApp } = await import('./createDevApp');
  return { default: createDevApp(device) };
});

registerRootComponent(DevApp);
