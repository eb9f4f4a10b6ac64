import type { Control } from 'react-hook-form';

import type { ClearanceFormValues, ClearanceInput } from '../../domain/forms/clearanceForm';

export interface ClearanceFieldProps {
  control: Control<ClearanceFormValues, unknown, ClearanceInput>;
}
