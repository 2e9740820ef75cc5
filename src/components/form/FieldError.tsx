import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldErrorCode } from '../../domain/fieldSchemas';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { i18n } from '../../i18n';
import { Note } from '../Note';

/** Translates the error that a field schema reported. */
export function formatFieldError(error: { message?: string } | undefined): string | undefined {
  return error && i18n.t(`common.fieldErrors.${error.message as FieldErrorCode}`);
}

/** Shows and announces a validation message. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-label={message}>
      <Note icon="circle-exclamation" color="error" text={message} />
    </View>
  );
}
