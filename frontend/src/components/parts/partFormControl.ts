import type { Control } from 'react-hook-form';

import type { PartFormValues, PartInput } from '../../domain/forms/partForm';

export interface PartFieldProps {
  control: Control<PartFormValues, unknown, PartInput>;
}
