import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row } from '@src/components/layout/Card';
import { Titled } from '@src/components/layout/Titled';
import { Choices } from '@src/components/ui/Choices';
import { InputField } from '@src/components/ui/InputField';
import { RoundButton } from '@src/components/ui/PillButton';
import { PHASE_KINDS } from '@src/core/patterns/pattern';
import type { DraftCheck, DraftPhase } from '@src/core/patterns/patternDraft';

interface PhaseCardProps {
  number: number;
  phase: DraftPhase;
  fault: DraftCheck['seconds'][number];
  onChange: (phase: DraftPhase) => void;
  /** False while the pattern has no phase to spare. */
  onRemove: (() => void) | false;
}

export const PhaseCard = ({
  number,
  phase,
  fault,
  onChange,
  onRemove,
}: PhaseCardProps): ReactNode => {
  const { t } = useTranslation();
  const title = t('editor.phase', { number });
  return (
    <Card>
      <Row>
        <Titled title={title} />
        {onRemove && (
          <RoundButton
            look="bare"
            glyph="x"
            label={t('editor.removePhase', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
      <Choices
        label={title}
        options={PHASE_KINDS}
        isGrid
        labelOf={(kind) => t(`phases.${kind}.name`)}
        value={phase.kind}
        onChange={(kind) => onChange({ ...phase, kind })}
      />
      <InputField
        label={t('editor.seconds')}
        spokenLabel={t('editor.secondsOf', { number })}
        inputMode="decimal"
        value={phase.seconds}
        fault={fault && t(`editor.secondsFault.${fault}`)}
        onChangeText={(seconds) => onChange({ ...phase, seconds })}
      />
    </Card>
  );
};
