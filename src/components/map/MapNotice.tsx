import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { boxShadows, radius } from '../../theme';
import { Notice } from '../ui';

/** A `Notice` that floats over a map. */
export function MapNotice(props: ComponentProps<typeof Notice>): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: 420, borderRadius: radius.card, boxShadow: boxShadows.floating },
});
