import type { ReactElement } from 'react';

import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { EVENT_LIMITS } from '@/lib/organize/limits';

import { CategoryField } from './CategoryField';
import { CoverField } from './CoverField';
import type { StepProps } from './StepProps';

export function DetailsStep(props: StepProps): ReactElement {
  const { form, errors, onChange } = props;
  return (
    <>
      <Card>
        <TextField
          label="Title"
          placeholder="Spring concert"
          value={form.title}
          error={errors.title}
          characterLimit={EVENT_LIMITS.titleLength.max}
          onChangeText={(title) => onChange({ title })}
        />
      </Card>
      <Card>
        <CategoryField {...props} />
      </Card>
      <Card>
        <TextField
          multiline
          label="Description"
          placeholder="What to expect and what to bring"
          value={form.description}
          error={errors.description}
          characterLimit={EVENT_LIMITS.descriptionLength.max}
          onChangeText={(description) => onChange({ description })}
        />
      </Card>
      <Card>
        <CoverField {...props} />
      </Card>
    </>
  );
}
