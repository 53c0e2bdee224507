import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Some phone libraries throw when imported in a browser, and Skia needs CanvasKit before it is
// imported, so the services load first and the app after them.
const LazyApp = lazy(async () => {
  const { createServices } =
    Platform.OS === 'web' ? await import('./browser/services') : await import('./phoneServices');
  const services = await createServices();
  const { App } = await import('../../apps/native/App');
  return { default: () => createElement(App, { services }) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(LazyApp)));
