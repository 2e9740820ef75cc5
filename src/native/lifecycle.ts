import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  addForegroundListener(listener) {
    AppState.addEventListener('change', status => {
      if (status === 'active') {
        listener();
      }
    });
  },
};
