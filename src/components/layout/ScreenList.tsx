import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../ui';

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** The scrolling column of a screen whose content is a long list of cards. */
export function ScreenList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <View style={styles.column}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // When enabled, a row inserted at the top appears above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, flex: 1 },
  content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  separator: { height: spacing.md },
});
