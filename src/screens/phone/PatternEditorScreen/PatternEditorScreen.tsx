import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BreathLine } from '@src/components/drawings/BreathLine';
import { Card, Row } from '@src/components/layout/Card';
import { PhonePage } from '@src/components/layout/PhonePage';
import { InputField } from '@src/components/ui/InputField';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { PATTERN_LIMITS } from '@src/core/patterns/pattern';
import { checkDraft, patternFromDraft } from '@src/core/patterns/patternDraft';
import { useWrite } from '@src/data/store';
import { useRuntime } from '@src/state/useRuntime';

import { CycleCounter } from '../../practice/setup/CycleCounter';
import type { PhoneScreenProps } from '../../routes';
import { PhaseCard } from './components/PhaseCard';
import { PreviewButton } from './components/PreviewButton';
import { styles } from './PatternEditorScreen.styles';
import { useLeaving } from './useLeaving';
import { usePatternDraft } from './usePatternDraft';

export const PatternEditorScreen = ({ route }: PhoneScreenProps<'PatternEditor'>): ReactNode => {
  const { t } = useTranslation();
  const { pattern: saved } = route.params;
  const { newId } = useRuntime().services;
  // Chosen once, so that Save pressed twice saves one pattern.
  const [id] = useState(() => saved?.id ?? newId());
  const { draft, drawnPhases, isChanged, edit, editPhase, addPhase, removePhase } =
    usePatternDraft(saved);
  const { leave, question: leaveQuestion } = useLeaving(isChanged);
  const write = useWrite();
  const [wasSavePressed, setWasSavePressed] = useState(false);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);

  const check = checkDraft(draft);
  const pattern = patternFromDraft(draft, id);
  const nameFault = check.name === 'blank' && !wasSavePressed ? null : check.name;

  const save = (): void => {
    setWasSavePressed(true);
    if (pattern) write.mutate((db) => db.patterns.save(pattern), { onSuccess: leave });
  };
  const deleteQuestion = isAskingToDelete && {
    title: t('editor.deleteTitle'),
    body: t('editor.deleteBody'),
    confirmLabel: t('common.delete'),
    onConfirm: () => {
      setIsAskingToDelete(false);
      write.mutate((db) => db.patterns.remove(id), { onSuccess: leave });
    },
    onCancel: () => setIsAskingToDelete(false),
  };

  return (
    <PhonePage
      title={t(saved ? 'editor.edit' : 'editor.new')}
      question={leaveQuestion || deleteQuestion}
      footer={
        <>
          {check.shape && <Notice isProblem text={t(`editor.shapeFault.${check.shape}`)} />}
          {wasSavePressed && !pattern && !check.shape && (
            <Notice isProblem text={t('editor.fixFirst')} />
          )}
          {write.isError && <Notice isProblem text={t('common.changeFailed')} />}
          <Row>
            <PreviewButton phases={check.phases} />
            <View style={styles.main}>
              <PillButton look="primary" label={t('editor.save')} onPress={save} />
            </View>
          </Row>
        </>
      }
    >
      <Card>
        <BreathLine phases={drawnPhases} width={250} height={72} hasTaps />
        <InputField
          label={t('editor.name')}
          value={draft.name}
          fault={nameFault && t(`editor.nameFault.${nameFault}`)}
          onChangeText={(name) => edit({ name })}
        />
      </Card>
      {draft.phases.map((phase, index) => (
        <PhaseCard
          key={phase.key}
          number={index + 1}
          phase={phase}
          fault={check.seconds[index] ?? null}
          onChange={editPhase}
          onRemove={
            draft.phases.length > PATTERN_LIMITS.minPhases && (() => removePhase(phase.key))
          }
        />
      ))}
      <PillButton
        glyph="plus"
        label={t('editor.addPhase')}
        isDisabled={draft.phases.length >= PATTERN_LIMITS.maxPhases}
        onPress={addPhase}
      />
      <Card>
        <CycleCounter
          label={t('editor.defaultCycles')}
          cycles={draft.defaultCycles}
          onChange={(defaultCycles) => edit({ defaultCycles })}
        />
      </Card>
      {saved && (
        <PillButton
          look="danger"
          glyph="trash-2"
          label={t('editor.delete')}
          onPress={() => setIsAskingToDelete(true)}
        />
      )}
    </PhonePage>
  );
};
