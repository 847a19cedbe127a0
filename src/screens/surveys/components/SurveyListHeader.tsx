import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HeaderSurface, TabHeader } from '../../../components/layout';
import { Button, IconButton, SearchField } from '../../../components/ui';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useUserServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';

export function SurveyListHeader(): ReactElement {
  const project = useActiveProject();
  const { surveyFilterStore } = useUserServices();
  const search = useStore(surveyFilterStore, (filters) => filters.search);

  function setSearch(text: string | null): void {
    surveyFilterStore.setState({ search: text });
  }

  useBackHandler(() => setSearch(null), useIsFocused() && search !== null);

  if (search === null) {
    return (
      <TabHeader
        title="Surveys"
        subtitle={project.name}
        action={
          <IconButton
            icon="magnify"
            accessibilityLabel="Search"
            onPress={() => setSearch('')}
            style={styles.searchButton}
          />
        }
      />
    );
  }
  return (
    <HeaderSurface>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            autoFocus
            placeholder="Site, form or person"
            value={search}
            onChangeText={setSearch}
          />
        </View>
        <Button variant="text" label="Cancel" onPress={() => setSearch(null)} />
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginRight: -spacing.md },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  searchField: { flex: 1 },
});
