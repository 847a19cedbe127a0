import type { FieldType } from '../../../api/types';
import type { IconName } from '../../../components/ui';

/** In the order of the field type picker. */
export const FIELD_TYPES: FieldType[] = [
  'single_choice',
  'multi_choice',
  'text',
  'number',
  'photo',
  'file',
  'date',
  'gps_point',
];

export const FIELD_TYPE_APPEARANCES: Record<FieldType, { icon: IconName; example: string }> = {
  single_choice: { icon: 'radiobox-marked', example: 'Level of damage' },
  multi_choice: { icon: 'checkbox-multiple-marked-outline', example: 'Hazards seen' },
  text: { icon: 'text', example: 'Notes or a name' },
  number: { icon: 'pound', example: 'Stock lost' },
  photo: { icon: 'camera-outline', example: 'Main building' },
  file: { icon: 'paperclip', example: 'A plan or report' },
  date: { icon: 'calendar-outline', example: 'Day of the fire' },
  gps_point: { icon: 'map-marker-outline', example: 'Water point' },
};
