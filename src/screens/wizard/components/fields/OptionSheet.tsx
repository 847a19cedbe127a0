import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, Notice, SearchField, Sheet } from '../../../../components/ui';
import { normalizeSearchText } from '../../../../core/formatting/text';

const PAGE_SIZE = 40;

interface OptionSearchProps {
  options: string[];
  renderOptions: (options: string[]) => ReactNode;
}

function OptionSearch({ options, renderOptions }: OptionSearchProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const searchTerm = normalizeSearchText(searchText);
  const matches = options.filter((option) => normalizeSearchText(option).includes(searchTerm));

  return (
    <>
      <SearchField placeholder="Search options" value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <Notice tone="neutral" message="No option matches. Try fewer letters." />
      ) : (
        renderOptions(matches.slice(0, visibleCount))
      )}
      {matches.length > visibleCount && (
        <Button
          variant="outlined"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface OptionSheetProps extends OptionSearchProps {
  title: string;
  subtitle: string;
  onClose: () => void;
}

/** A searchable list of options, for a field that has too many to show in its step. */
export function OptionSheet({
  options,
  renderOptions,
  ...sheetProps
}: OptionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <OptionSearch options={options} renderOptions={renderOptions} />
      <Button label="Done" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
