import { useState, type ReactNode } from 'react';

import { setConditions, useConditions } from '../conditions';
import { readRecording } from '../recording';
import { Field } from './fields';

export const RecordingField = (): ReactNode => {
  const recording = useConditions((now) => now.recording);
  const [fault, setFault] = useState<string | null>(null);

  const load = async (file: File | undefined): Promise<void> => {
    setFault(null);
    try {
      setConditions({ recording: file ? await readRecording(file) : null });
    } catch (error) {
      setFault(error instanceof Error ? error.message : String(error));
    }
  };

  return (
    <div className="wide">
      <Field label="Heart-rate recording">
        {(id) => (
          <input
            id={id}
            type="file"
            accept=".csv,text/csv"
            onChange={({ target }) => void load(target.files?.[0])}
          />
        )}
      </Field>
      {fault && (
        <p role="alert" className="hint fault">
          {fault}
        </p>
      )}
      <p className="hint">
        {recording
          ? `Replaying ${recording.name} from each Start.`
          : 'A seconds,bpm CSV. Until one is loaded, the heart is made up.'}
      </p>
    </div>
  );
};
