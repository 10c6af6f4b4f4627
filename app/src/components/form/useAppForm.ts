import { createFormHook } from '@tanstack/react-form';
import { ChoiceField, MultiChoiceField } from './ChoiceField';
import { ColorField } from './ColorField';
import { fieldContext, formContext } from './context';
import { NumberField } from './NumberField';
import { DateField, TimeField } from './PickerField';
import { SubmitButton } from './SubmitButton';
import { SwitchField } from './SwitchField';
import { TextField } from './TextField';
import { WeekdaysField } from './WeekdaysField';

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    ChoiceField,
    ColorField,
    DateField,
    MultiChoiceField,
    NumberField,
    SwitchField,
    TextField,
    TimeField,
    WeekdaysField,
  },
  formComponents: { SubmitButton },
});
