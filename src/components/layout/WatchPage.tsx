import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';

import type { Rotary } from '@src/core/ports/device';
import { useRequired } from '@src/state/requiredContext';
import type { WatchFace } from '@src/state/services';
import { themedStyles } from '@src/theme/themedStyles';

import { RoundButton } from '../ui/PillButton';
import { ThemedText } from '../ui/ThemedText';
import { ScrollMark } from './ScrollMark';

export interface WatchBody {
  face: WatchFace;
  rotary: Rotary;
}

export const WatchBodyContext = createContext<WatchBody | null>(null);

export const useWatchBody = (): WatchBody => useRequired(WatchBodyContext);

interface WatchPageProps {
  title?: string;
  /** Ends the page with a button for those who cannot swipe. */
  hasBack?: boolean;
  /** Something on the page has taken the crown, so it does not scroll. */
  isCrownTaken?: boolean;
  children: ReactNode;
}

export const WatchPage = ({
  title,
  hasBack,
  isCrownTaken,
  children,
}: WatchPageProps): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { face, rotary } = useWatchBody();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [scrolled] = useState(() => new Animated.Value(0));
  const [range, setRange] = useState(0);
  const hasCrown = useIsFocused() && !isCrownTaken;

  useEffect(() => {
    if (!hasCrown) return;
    return rotary.subscribe((deltaDp) => {
      offset.current = Math.max(0, Math.min(range, offset.current + deltaDp));
      scroller.current?.scrollTo({ y: offset.current, animated: false });
    });
  }, [hasCrown, range, rotary]);

  // On a round face the first and last rows must reach a part of the circle that is wide enough.
  const [side, top, bottom] = face.isRound ? [0.07, 0.1, 0.2] : [0.04, 0.06, 0.06];
  const margins = {
    paddingHorizontal: face.width * side,
    paddingTop: face.height * top,
    paddingBottom: face.height * bottom,
  };

  return (
    <View style={styles.page}>
      <ScrollView
        ref={scroller}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={(_, height) => setRange(height - face.height)}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          offset.current = contentOffset.y;
          scrolled.setValue(contentOffset.y);
        }}
        contentContainerStyle={[styles.content, margins]}
      >
        {title !== undefined && (
          <ThemedText
            role="heading"
            variant="title"
            isCentred
            style={face.isRound && styles.narrow}
          >
            {title}
          </ThemedText>
        )}
        {children}
        {hasBack && (
          <RoundButton
            glyph="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </ScrollView>
      {range > 1 && <ScrollMark face={face} scrolled={scrolled} range={range} />}
    </View>
  );
};

const useStyles = themedStyles(({ palette, layout }) => ({
  page: { flex: 1, backgroundColor: palette.ground },
  content: { gap: layout.gap },
  narrow: { alignSelf: 'center', maxWidth: '72%' },
}));
