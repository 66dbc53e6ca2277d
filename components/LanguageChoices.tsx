import { StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../common/languages';
import { SPACE, TOUCH } from '../constants/theme';
import { useState } from 'react';
import { ChoiceCard } from './Card';
import { layout } from './layout';
import { Text } from './Text';

type Props = { chosen: Language; onChoose(language: Language): void };

export function LanguageChoices({ chosen, onChoose }: Props) {
  // The language in use leads the list, which then holds still under the finger.
  const [languages] = useState([chosen, ...LANGUAGES.filter(language => language !== chosen)]);
  return (
    <View role="radiogroup" style={[layout.wrap, { direction: 'ltr' }]}>
      {languages.map(language => (
        <ChoiceCard
          key={language}
          label={LANGUAGE_NAMES[language]}
          isChosen={language === chosen}
          onPress={() => onChoose(language)}
          style={styles.choice}
        >
          <Text variant="label" language={language} centred>
            {LANGUAGE_NAMES[language]}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: TOUCH.least + SPACE.xs,
    justifyContent: 'center',
    padding: SPACE.xs,
  },
});
