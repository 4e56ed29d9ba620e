import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

async function loadDeviceServices() {
  return Platform.OS === 'web'
    ? (await import('./preview/services')).loadPreviewServices()
    : (await import('../src/phone/services')).createPhoneServices();
}

// In a browser, Skia must be loaded before any module that draws is imported.
const DevApp = lazy(async () => {
  const device = await loadDeviceServices();
  const { createDevApp } = await import('./createDevApp');
  return { default: createDevApp(device) };
});

registerRootComponent(DevApp);
