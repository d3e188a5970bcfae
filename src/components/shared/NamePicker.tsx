import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/Field';
import { Column } from '../ui/Stack';
import { NameResults, type NameResultsProps } from './NameResults';

const WORDS = {
  crags: { placeholder: 'Crag name', advice: 'Search for any crag by its name.' },
  routes: { placeholder: 'Route or crag', advice: 'Search for any route or crag by its name.' },
};

interface NamePickerProps extends Pick<NameResultsProps, 'search' | 'children'> {
  of: keyof typeof WORDS;
  text: string;
  onChangeText(text: string): void;
  /** Under the last row. */
  end?: ReactNode;
}

/** The content of a sheet that picks from what is near, or from what a name finds. */
export function NamePicker({ of, text, onChangeText, end, ...results }: NamePickerProps) {
  const { placeholder, advice } = WORDS[of];
  // A sheet is as tall as its content, and must not jump with each keystroke.
  const minHeight = useWindowDimensions().height;
  return (
    <Column gap={14} style={{ minHeight }}>
      <SearchField
        label={`Search ${of}`}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
      />
      <NameResults
        {...results}
        heading={text.trim() ? `Matching ${of}` : 'Near you'}
        empty={<EmptyState drawing="search" title={`No ${of} found`} message={advice} />}
      />
      {end}
    </Column>
  );
}
