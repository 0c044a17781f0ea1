import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoneRuntime, useSettings } from './useRuntime';

/** Sets the reminder again on each return, when the time zone or the permission may have changed. */
export const useReminderUpkeep = (): void => {
  const { t } = useTranslation();
  const { reminder, services } = usePhoneRuntime();
  const { reminderOn, reminderTime } = useSettings();

  useEffect(() => {
    const apply = (): void => void reminder.apply(t('reminder', { returnObjects: true }));
    apply();
    return services.lifecycle.subscribe((presence) => {
      if (presence === 'active') apply();
    });
  }, [reminder, reminderOn, reminderTime, services, t]);
};
