import type { ColumnField, OfficeDetails, OfficeField } from '@sesafar/contract';
import { formatPhone, type MinistryField, ministryFields } from '@sesafar/rules';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/lib/dates';

interface FieldWords {
  nameOf: (field: ColumnField) => string;
  /** Empty where it is not known. */
  valueOf: (details: OfficeDetails, field: OfficeField) => string;
}

const isMinistryField = (field: ColumnField): field is MinistryField => ministryFields.some((each) => each === field);

export function useFieldWords(): FieldWords {
  const { t } = useTranslation(['roster', 'arrangements', 'traveller', 'terms']);
  return {
    nameOf: (field) => (isMinistryField(field) ? t(`arrangements:fields.${field}`) : t(`fields.${field}`)),
    valueOf(details, field) {
      const value = details[field];
      if (field === 'gender') return details.gender ? t(`traveller:genders.${details.gender}`) : '';
      if (field === 'roomType') return details.roomType ? t(`terms:room.names.${details.roomType}`) : '';
      if (!value) return '';
      if (field === 'phone') return formatPhone(value);
      return field === 'birthDate' || field === 'passportExpiry' || field === 'passportIssuedOn'
        ? formatDate(value)
        : value;
    },
  };
}
