import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef, useState } from 'react';
import { Controller, type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailsCards } from '../../components/form/DetailsCards';
import { formatFieldError } from '../../components/form/FieldError';
import { TextFieldCard } from '../../components/form/TextFieldCard';
import { useFormSheet } from '../../components/form/useFormSheet';
import { SheetScreen } from '../../components/layout/SheetScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { MAX_NOTE_LENGTH } from '../../domain/application';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useStoreState';
import type { RootScreenProps } from '../../navigation/routes';
import {
  type ApplicationFormValues,
  createApplicationFormSchema,
  getAddValues,
  getEditValues,
} from './applicationFormValues';
import { TimeCard } from './TimeCard';

export function ApplicationFormScreen({ route }: RootScreenProps<'ApplicationForm'>): ReactNode {
  const { applicationId, day } = route.params;
  const { t } = useTranslation();
  const { applications, records, settings } = useAppStore();
  const { accessibility, clock, systemUi } = useServices();
  const { quickLogDefaults } = useSettings();
  const scrollRef = useRef<ScrollView>(null);
  const [application] = useState(
    applicationId ? records.history.getRecord(applicationId) : undefined,
  );
  const { control, handleSubmit, formState } = useForm<ApplicationFormValues>({
    mode: 'onChange',
    resolver: zodResolver(createApplicationFormSchema(application, () => clock.getNow())),
    defaultValues: application
      ? getEditValues(application)
      : getAddValues(day, quickLogDefaults, clock.getNow()),
  });
  const sheet = useFormSheet(formState);

  function saveValues({
    appliedAt,
    details,
    note,
    shouldSetDefaults,
  }: ApplicationFormValues): void {
    sheet.saveAndClose(() => {
      if (shouldSetDefaults) {
        settings.update({ quickLogDefaults: details });
      }
      if (application) {
        applications.updateApplication(application.id, { appliedAt, note, ...details });
      } else {
        applications.addApplication({ appliedAt, note, ...details });
        systemUi.playSuccessHaptic();
      }
    });
  }

  function revealTimeError(errors: FieldErrors<ApplicationFormValues>): void {
    const message = formatFieldError(errors.appliedAt);
    if (message) {
      accessibility.announceMessage(message);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  return (
    <SheetScreen
      title={t(application ? 'application.editTitle' : 'application.addTitle')}
      scrollRef={scrollRef}
      onSave={handleSubmit(saveValues, revealTimeError)}
    >
      <Controller
        control={control}
        name="appliedAt"
        render={({ field, fieldState }) => (
          <TimeCard
            value={field.value}
            errorMessage={formatFieldError(fieldState.error)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="details"
        render={({ field }) => <DetailsCards value={field.value} onChange={field.onChange} />}
      />
      <TextFieldCard
        multiline
        control={control}
        name="note"
        label={t('application.note')}
        placeholder={t('application.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
      />
      <Card>
        <Controller
          control={control}
          name="shouldSetDefaults"
          render={({ field }) => (
            <SwitchRow
              icon="bolt"
              title={t('application.useForQuickLogs')}
              subtitle={t('application.useForQuickLogsDetail')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {application && (
        <Button
          variant="destructive"
          icon="trash-can"
          label={t('application.delete')}
          onPress={() =>
            sheet.confirmAndDelete(
              { title: t('application.deleteTitle'), message: t('application.deleteMessage') },
              () => applications.deleteApplication(application.id),
            )
          }
        />
      )}
    </SheetScreen>
  );
}
