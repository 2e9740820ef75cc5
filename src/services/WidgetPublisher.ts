import type { WidgetSnapshot } from '../domain/surfaces/widgetSnapshot';

export interface WidgetPublisher {
  /** Makes `snapshot` available to the widgets, the watch and Shortcuts. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
