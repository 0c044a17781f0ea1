import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, SectionTitle } from '@src/components/layout/Card';
import { Loaded } from '@src/components/ui/Loaded';
import { PillButton, RoundButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useOwnPatterns } from '@src/data/store';

import { PatternRow } from '../practice/choose/PatternRow';
import type { PhoneRoutes } from '../routes';

export const OwnPatterns = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<PhoneRoutes>>();
  const stored = useOwnPatterns();
  return (
    <>
      <SectionTitle title={t('editor.yours')} />
      {stored.data?.length === 0 && (
        <ThemedText tone="inkSoft" style={styles.hint}>
          {t('editor.yoursEmpty')}
        </ThemedText>
      )}
      <Loaded query={stored}>
        {(patterns) =>
          patterns.map((pattern) => (
            <Row key={pattern.id}>
              <View style={styles.fill}>
                <PatternRow
                  pattern={pattern}
                  onChoose={() => navigation.navigate('Setup', { pattern })}
                />
              </View>
              <RoundButton
                glyph="edit-2"
                label={t('editor.editNamed', { name: pattern.name })}
                onPress={() => navigation.navigate('PatternEditor', { pattern })}
              />
            </Row>
          ))
        }
      </Loaded>
      <PillButton
        glyph="plus"
        label={t('editor.new')}
        onPress={() => navigation.navigate('PatternEditor', {})}
      />
    </>
  );
};

const styles = StyleSheet.create({ hint: { marginHorizontal: 6 }, fill: { flex: 1 } });
