import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@src/components/ui/Loaded';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { useBackButton } from '@src/components/useBackButton';
import { isDriftOff } from '@src/core/patterns/driftOff';
import { useRuntime, useShownOutcome } from '@src/state/useRuntime';

import { Darkness } from '../Darkness';
import { CalmChoice } from './CalmChoice';
import { LadderLine } from './LadderLine';
import { HeartFigures, LengthFigures } from './SessionFigures';

interface SummaryParts {
  title: string;
  notice: ReactNode;
  heart: ReactNode;
  length: ReactNode;
  question: ReactNode;
  done: ReactNode;
}

/** Decides what the summary says. Each device arranges the parts. */
export const Summary = ({
  children,
}: {
  children: (parts: SummaryParts) => ReactNode;
}): ReactNode => {
  const { t } = useTranslation();
  const { runner, outcomes } = useRuntime();
  const outcome = useShownOutcome();
  const [wasTouched, setWasTouched] = useState(false);
  useBackButton(runner.dismissSummary);
  if (!outcome) return null;

  const { record, stage, rating = null } = outcome;
  const { session } = record;
  const mayBeAsleep = isDriftOff(session.patternId) && session.status === 'completed';
  if (mayBeAsleep && !wasTouched) {
    return <Darkness label={t('summary.show')} onPress={() => setWasTouched(true)} />;
  }

  const retry = { label: t('common.retry'), onPress: outcomes.retryFailed };
  return children({
    title: t(`summary.${session.status}`),
    notice: (
      <>
        {stage === 'tooShort' && <Notice text={t('summary.tooShort')} />}
        {stage === 'failed' && <Notice isProblem text={t('summary.saveFailed')} action={retry} />}
      </>
    ),
    heart: stage === 'reading' ? <Spinner /> : <HeartFigures record={record} />,
    length: (
      <>
        <LengthFigures session={session} />
        {stage === 'saved' && <LadderLine patternId={session.patternId} />}
      </>
    ),
    question: stage !== 'tooShort' && stage !== 'reading' && !mayBeAsleep && (
      <CalmChoice
        title={t('summary.calmQuestion')}
        rating={rating}
        onRate={(chosen) => outcomes.rate(session.id, chosen)}
      />
    ),
    done: (
      <PillButton
        look={session.bedtimeMode ? 'quiet' : 'primary'}
        label={t('common.done')}
        onPress={runner.dismissSummary}
      />
    ),
  });
};
