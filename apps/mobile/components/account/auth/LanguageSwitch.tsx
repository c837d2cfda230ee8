import { sizes, space } from '@sesafar/design-tokens';
import { languages } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '@/components/ui';
import { useDeviceSettings } from '@/stores/device-settings';

export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation('auth');
  return (
    <Row wrap gap="none" justify="center" role="radiogroup" aria-label={t('language')}>
      {languages.map((language) => {
        const chosen = language === i18n.language;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={chosen}
            onPress={() => useDeviceSettings.setState({ language })}
            style={styles.choice}
          >
            <Text variant="small" strong={chosen} tone={chosen ? 'plain' : 'muted'}>
              {t(`languages.${language}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: space.sm },
});
