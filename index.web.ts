import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

// Skia's components read CanvasKit when they are imported, so it loads before any route does.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => renderRootComponent(App));
