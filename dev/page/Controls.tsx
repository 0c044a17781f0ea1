import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { openPhoneRuntime } from '@src/state/phoneRuntime';

import { CLOCK_SPEEDS, LANGUAGES, PHONE_SIZES, WATCH_FACES } from '../conditions';
import type { Rig } from '../rig';
import { sampleHistory } from '../sampleHistory';
import { Check, Figure, Pick } from './fields';
import { RecordingField } from './RecordingField';
import { TapLog } from './TapLog';
import { TimeOfDayField } from './TimeOfDayField';

const CROWN_CLICK_DP = 64;

const reset = (): void => {
  localStorage.clear();
  location.reload();
};

const Awake = ({ rig }: { rig: Rig }): ReactNode => {
  const holds = useStore(rig.signs, (signs) => signs.awakeHolds);
  const devices = Object.entries(holds).flatMap(([device, count]) => (count > 0 ? [device] : []));
  return <p className="hint">Kept awake: {devices.join(', ') || 'neither'}</p>;
};

export const Controls = ({ rig }: { rig: Rig }): ReactNode => {
  const [news, setNews] = useState('');

  const loadSamples = async (): Promise<string> => {
    const { db } = await openPhoneRuntime(rig.phone);
    const records = sampleHistory(rig.phone.clock.now(), rig.phone.newId);
    for (const record of records) await db.sessions.save(record);
    return `Added ${records.length} made-up sessions.`;
  };

  return (
    <section aria-label="Controls" className="controls">
      <fieldset>
        <legend>What the wrist feels</legend>
        <TapLog rig={rig} />
        <Check label="Click aloud" name="isClicking" />
        <Awake rig={rig} />
      </fieldset>
      <fieldset>
        <legend>Surroundings</legend>
        <Check label="Link" name="isLinkUp" />
        <Check label="Health access" name="hasHealthAccess" />
        <Check label="Notifications" name="hasNotifications" />
        <Check label="Wrist raised" name="isWristRaised" />
        <Check label="Phone unlocked" name="isPhoneUnlocked" />
        <Check label="Large text" name="hasLargeText" />
        <TimeOfDayField clock={rig.phone.clock} />
        <Pick label="Clock speed" name="clockSpeed" from={CLOCK_SPEEDS} />
        <Pick label="Language" name="language" from={LANGUAGES} />
        <Pick label="Watch shape" name="watchFace" from={WATCH_FACES} />
        <Pick label="Phone width" name="phoneSize" from={PHONE_SIZES} />
      </fieldset>
      <fieldset className="four">
        <legend>Body</legend>
        <RecordingField />
        <Figure label="HRV, ms" name="hrvMs" />
        <Figure label="Its median" name="hrvMedianMs" />
        <Figure label="Sleep, hours" name="sleepHours" />
        <Figure label="Active kcal" name="activeKcal" />
      </fieldset>
      <fieldset>
        <legend>Trouble</legend>
        <Check label="Failing storage" name="areWritesFailing" />
        <Check label="Failing reads" name="areReadsFailing" />
        <Check label="Failing haptics" name="areHapticsFailing" />
        <Check label="Silent sensor" name="isSensorSilent" />
        <Check label="Refused reminder" name="isReminderRefused" />
      </fieldset>
      <div className="buttons">
        <button onClick={() => rig.crown.emit(-CROWN_CLICK_DP)}>Crown up</button>
        <button onClick={() => rig.crown.emit(CROWN_CLICK_DP)}>Crown down</button>
        <button onClick={() => rig.complication.emit()}>Complication</button>
        <button
          onClick={() =>
            void loadSamples().then(setNews, () => setNews('Storage refused the samples.'))
          }
        >
          Sample history
        </button>
        <button onClick={reset}>Reset</button>
      </div>
      <p role="status" className="hint">
        {news}
      </p>
    </section>
  );
};
