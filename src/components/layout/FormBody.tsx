import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { ScreenBody } from './ScreenBody';

/** A `ScreenBody` with the wider gap that separates labelled fields. */
export function FormBody(props: ComponentProps<typeof ScreenBody>): ReactElement {
  return <ScreenBody contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
