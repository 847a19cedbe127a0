import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormBody } from '../../../components/layout';
import type { SurveyError } from '../../../core/surveys/surveyValidation';
import { spacing } from '../../../theme';

interface FieldListProps {
  /** Each element's key is its field key. */
  fields: ReactElement[];
  /** Each new value scrolls to its field. */
  reportedError: SurveyError | null;
  notice?: ReactNode;
}

/** The scrolling body of one step. */
export function FieldList({ fields, reportedError, notice }: FieldListProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const listRef = useRef<View>(null);
  const invalidFieldRef = useRef<View>(null);

  useEffect(() => {
    if (reportedError && listRef.current) {
      invalidFieldRef.current?.measureLayout(listRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y }),
      );
    }
  }, [reportedError]);

  return (
    <FormBody ref={scrollViewRef} keyboardDismissMode="interactive">
      <View ref={listRef} style={styles.list}>
        {notice}
        {fields.map((field) => (
          <View
            key={field.key}
            ref={field.key === reportedError?.fieldKey ? invalidFieldRef : null}
          >
            {field}
          </View>
        ))}
      </View>
    </FormBody>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl },
});
