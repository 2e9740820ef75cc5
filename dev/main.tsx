import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createAppStore } from '../src/store/appStore';
import { createPreviewServices } from './preview/createPreviewServices';
import { DevPanel } from './preview/DevPanel';
import { applyFontScale, getFontScale } from './preview/fontScale';
import { createPreviewControls, type PreviewControls } from './preview/previewControls';

declare global {
  interface Window {
    /** Used by the end-to-end tests and the screenshots. */
    preview: PreviewControls;
  }
}

applyFontScale(getFontScale());
const services = createPreviewServices();
const store = createAppStore(services);
window.preview = createPreviewControls(store, services);

createRoot(document.getElementById('phone')!).render(<App store={store} services={services} />);
createRoot(document.getElementById('panel')!).render(<DevPanel controls={window.preview} />);
