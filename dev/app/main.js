import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia's web build reads CanvasKit when it is imported, so the app is imported afterwards.
LoadSkiaWeb({locateFile: () => canvasKitUrl})
  .then(() => import('./renderPhone.jsx'))
  .then(({renderPhone}) => renderPhone());
