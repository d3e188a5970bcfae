import type { ReactNode } from 'react';
import { PhotoField } from '@/components/shared/PhotoField';
import { FormField } from '@/components/ui/Field';
import { PositionField } from './PositionField';
import type { CragForm } from './useCragForm';

export function CragFields({ form, photo, locating, underName }: CragForm & { underName?: ReactNode }) {
  const { control } = form;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Its usual name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {underName}
      <PositionField form={form} locating={locating} />
      <FormField
        control={control}
        name="approachText"
        label="Approach"
        placeholder="Where to park, and which path to take"
        multiline
        style={{ minHeight: 152 }}
      />
      <FormField
        control={control}
        name="approachMinutes"
        label="Walk (minutes)"
        placeholder="From the car"
        inputMode="numeric"
      />
      <PhotoField label="Cover photo" hint="Shown on the crag’s card and page." draft={photo} />
    </>
  );
}
