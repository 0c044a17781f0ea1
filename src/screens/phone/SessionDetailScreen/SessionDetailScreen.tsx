import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { Titled } from '@src/components/layout/Titled';
import { Loaded } from '@src/components/ui/Loaded';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useSessionRecord } from '@src/data/sessions';
import { useWrite } from '@src/data/store';
import { useFormats } from '@src/i18n/LanguageScope';

import { CalmChoice } from '../../practice/summary/CalmChoice';
import { HeartFigures, LengthFigures } from '../../practice/summary/SessionFigures';
import type { PhoneScreenProps } from '../../routes';

export const SessionDetailScreen = ({
  navigation,
  route: { params },
}: PhoneScreenProps<'SessionDetail'>): ReactNode => {
  const { t } = useTranslation();
  const formats = useFormats();
  const stored = useSessionRecord(params);
  const write = useWrite();
  const [isAsking, setIsAsking] = useState(false);

  const remove = (): void => {
    setIsAsking(false);
    write.mutate((db) => db.sessions.remove(params), { onSuccess: () => navigation.goBack() });
  };

  return (
    <PhonePage
      title={
        stored.data ? formats.practisedName(stored.data.session) : formats.longDay(params.localDate)
      }
      footer={write.isError && <Notice isProblem text={t('common.changeFailed')} />}
      question={
        isAsking && {
          title: t('detail.deleteTitle'),
          body: t('detail.deleteBody'),
          confirmLabel: t('common.delete'),
          onConfirm: remove,
          onCancel: () => setIsAsking(false),
        }
      }
    >
      <Loaded query={stored}>
        {(record) => {
          if (!record) return <Notice text={t('detail.gone')} />;
          const { session } = record;
          return (
            <>
              <Card>
                <HeartFigures record={record} />
              </Card>
              <Card>
                <Titled
                  title={t('detail.when', {
                    date: formats.longDay(session.localDate),
                    time: formats.startTime(session),
                  })}
                  caption={`${t(`summary.${session.status}`)} · ${t(`detail.on.${session.device}`)}`}
                />
                {session.customPattern && (
                  <ThemedText variant="caption">
                    {formats.timings(session.customPattern.phases)}
                  </ThemedText>
                )}
                <LengthFigures session={session} />
              </Card>
              <Card>
                <CalmChoice
                  title={t('detail.calm')}
                  rating={session.calmRating}
                  onRate={(rating) => write.mutate((db) => db.sessions.rate(params, rating))}
                />
              </Card>
              <PillButton
                look="danger"
                glyph="trash-2"
                label={t('detail.delete')}
                onPress={() => setIsAsking(true)}
              />
            </>
          );
        }}
      </Loaded>
    </PhonePage>
  );
};
