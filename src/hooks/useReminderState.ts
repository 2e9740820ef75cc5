import { useStore } from 'zustand';
import type { ReminderState } from '../domain/reminders/reminderState';
import { useAppStore } from './useAppContext';
import { useDevice, useRecords, useSettings } from './useStoreState';

/** Returns the inputs of the reminder rules, and re-renders when one of them or the time changes. */
export function useReminderState(): ReminderState {
  const { reminders } = useAppStore();
  useSettings();
  useRecords('todayApplications');
  useStore(reminders.overrides.state);
  return reminders.getReminderState(useDevice('now'));
}
