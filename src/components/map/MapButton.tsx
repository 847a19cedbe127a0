import type { ComponentProps, ReactElement } from 'react';

import { boxShadows, createStyles } from '../../theme';
import { IconButton } from '../ui';

/** A round button that floats over a map. */
export function MapButton(props: ComponentProps<typeof IconButton>): ReactElement {
  const styles = useStyles();
  return <IconButton {...props} style={styles.button} />;
}

const useStyles = createStyles((palette) => ({
  button: { backgroundColor: palette.surface, boxShadow: boxShadows.floating },
}));
