import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardText } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { useFormSheet } from '../../components/form/useFormSheet';
import { SheetScreen } from '../../components/layout/SheetScreen';
import { Note } from '../../components/Note';
import { PermissionBanner } from '../../components/PermissionBanner';
import { ToggleButton } from '../../components/ToggleButton';
import {
  getDefaultWaterTimerMinutes,
  getWaterTimer,
  WATER_TIMER_MINUTES,
} from '../../domain/reminders/waterTimer';
import { useAppStore } from '../../hooks/useAppContext';
import { useReminderState } from '../../hooks/useReminderState';
import { useDevice, useRecords } from '../../hooks/useStoreState';

export function WaterTimerScreen(): ReactNode {
  const { t } = useTranslation();
  const { overrides } = useAppStore();
  const timer = getWaterTimer(useReminderState().overrides, useDevice('now'));
  const productsById = useRecords('productsById');
  const productId = useRecords('todayApplications')[0]?.productId;
  const product = productId ? productsById.get(productId) : undefined;
  const [selectedMinutes, setSelectedMinutes] = useState(getDefaultWaterTimerMinutes(product));
  const { saveAndClose } = useFormSheet({ isDirty: false });

  return (
    <SheetScreen title={t('waterTimer.sheetTitle')}>
      {timer?.isExpired && <Banner title={t('waterTimer.reapplyFirst')} />}
      <Card title={t('waterTimer.timerTitle')}>
        <CardText text={t('waterTimer.timerMessage')} />
        <ChipGroup>
          {WATER_TIMER_MINUTES.map(minutes => (
            <ToggleButton
              key={minutes}
              label={t('common.duration.long.minutes', { count: minutes })}
              isSelected={minutes === selectedMinutes}
              onPress={() => setSelectedMinutes(minutes)}
            />
          ))}
        </ChipGroup>
        {product && (
          <Note
            icon="water"
            text={
              product.waterResistantMinutes > 0
                ? t('waterTimer.productDuration', { minutes: product.waterResistantMinutes })
                : t('waterTimer.productNotResistant')
            }
          />
        )}
        <PermissionBanner />
        <Button
          icon="person-swimming"
          label={t('waterTimer.start')}
          onPress={() => saveAndClose(() => overrides.startWaterTimer(selectedMinutes))}
        />
      </Card>
      <Card title={t('waterTimer.finishedTitle')}>
        <CardText text={t('waterTimer.finishedMessage')} />
        <Button
          variant="secondary"
          icon="water-ladder"
          label={t('waterTimer.expire')}
          onPress={() => saveAndClose(overrides.expireWaterTimer)}
        />
      </Card>
      <Note text={t('waterTimer.intervalNote')} />
    </SheetScreen>
  );
}
