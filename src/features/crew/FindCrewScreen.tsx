import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { CrewResults } from './components/CrewResults';

export function FindCrewScreen(_: StaticScreenProps<undefined>) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  return (
    <Screen title="Find a crew">
      <SearchField label="Search crews" placeholder="Crew or crag" value={text} onChangeText={setText} />
      <CrewResults
        text={text}
        empty={
          <EmptyState
            drawing="search"
            title={text.trim() ? 'No crews found' : 'No crews near you yet'}
            message="Try another name, ask a member for their crew’s link, or start your own."
          >
            <Button
              variant="solid"
              icon="add"
              label="Start a crew"
              onPress={() => navigation.navigate('NewCrew')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
