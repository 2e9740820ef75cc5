import { runWrite } from '../../components/toast/showToast';
import type { Settings } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppContext';

/** Returns a function that saves settings, and asks for permission when a reminder is turned on. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { reminders, settings } = useAppStore();
  return changes => {
    runWrite(() => settings.update(changes));
    if (changes.dailyEnabled || changes.reapplyEnabled || changes.reapplyRepeatEnabled) {
      void reminders.requestPermission();
    }
  };
}
