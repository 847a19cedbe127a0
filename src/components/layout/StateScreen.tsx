import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StateMessage } from '../ui';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';

/** A `StateMessage` that fills a screen without a header. */
export function StateScreen(props: ComponentProps<typeof StateMessage>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenBody contentContainerStyle={{ paddingTop: insets.top }}>
        <StateMessage {...props} />
      </ScreenBody>
    </Screen>
  );
}
