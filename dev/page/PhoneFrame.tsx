import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PhoneRoot } from '../../app/PhoneRoot';
import { PHONE_SIZES, useConditions } from '../conditions';
import type { Rig } from '../rig';
import { Pulse } from './Pulse';

const INSETS = { top: 36, bottom: 18, left: 0, right: 0 };

const Banner = ({ rig }: { rig: Rig }): ReactNode => {
  const banner = useStore(rig.signs, (signs) => signs.banner);
  if (!banner) return null;
  return (
    <div role="alert" className="banner">
      <p>
        <strong>{banner.title}</strong> {banner.body}
      </p>
      <button onClick={() => rig.signs.setState({ banner: null })}>Dismiss</button>
    </div>
  );
};

export const PhoneFrame = ({ rig }: { rig: Rig }): ReactNode => {
  const size = PHONE_SIZES[useConditions((now) => now.phoneSize)];
  const isUnlocked = useConditions((now) => now.isPhoneUnlocked);
  return (
    <section aria-label="Phone" className="phone">
      <div className="case">
        <Pulse rig={rig} device="phone" />
        <div className="screen" data-lit={isUnlocked} style={size}>
          <SafeAreaInsetsContext value={INSETS}>
            <PhoneRoot services={rig.phone} />
          </SafeAreaInsetsContext>
        </div>
        <Banner rig={rig} />
      </div>
    </section>
  );
};
