import type { DeviceLocale } from '@src/core/ports/device';
import { createTranslator, spokenTag } from '@src/i18n/translator';

import type { NotificationTexts } from '../../../modules/lulltap-android';

export const notificationTextsFor = ({ languageTags }: DeviceLocale): NotificationTexts => {
  const { t } = createTranslator(spokenTag(languageTags));
  return {
    channel: t('calendar.sessions'),
    running: t('breathe.title'),
    paused: t('session.paused'),
    pause: t('session.pause'),
    resume: t('session.resume'),
    end: t('session.end'),
  };
};
