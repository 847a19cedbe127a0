import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, type TextVariant } from '../../theme';
import { AppText } from '../ui';

const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

interface HeaderTitleProps {
  variant: TextVariant;
  title: string;
  subtitle?: string;
}

export function HeaderTitle({ variant, title, subtitle }: HeaderTitleProps): ReactElement {
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant={variant} {...TEXT_LIMITS}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="secondaryText" {...TEXT_LIMITS}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
