import {CATEGORY_ICONS, type CategoryIcon} from '@dueback/domain/api/catalogue';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';

import {Field} from '../../../components/form/Field';
import {
  type FormFieldProps,
  useFormField,
} from '../../../components/form/useFormField';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii} from '../../../theme/theme';

const LABEL_BY_ICON: Record<CategoryIcon, string> = {
  cube: 'Box',
  bicycle: 'Bicycle',
  boat: 'Boat',
  bonfire: 'Campfire',
  camera: 'Camera',
  snow: 'Snow',
  'shield-checkmark': 'Shield',
  construct: 'Tools',
  hammer: 'Hammer',
  car: 'Car',
  'musical-notes': 'Music',
  videocam: 'Video',
  shirt: 'Clothing',
  restaurant: 'Cutlery',
  balloon: 'Balloon',
  barbell: 'Barbell',
  fish: 'Fish',
  golf: 'Golf',
  'game-controller': 'Games',
  laptop: 'Laptop',
  medkit: 'Medical',
  leaf: 'Leaf',
  bed: 'Bed',
  umbrella: 'Umbrella',
};

export function CategoryIconField<Values extends FieldValues>({
  form,
  name,
  label,
}: FormFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const {field, error} = useFormField(form, name);
  return (
    <Field label={label} error={error}>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
        {CATEGORY_ICONS.map(icon => {
          const isSelected = icon === field.value;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-label={LABEL_BY_ICON[icon]}
              aria-checked={isSelected}
              onPress={() => field.onChange(icon)}
              style={[styles.option, isSelected && styles.selected]}>
              <Icon
                name={`${icon}-outline`}
                size={26}
                color={isSelected ? 'onAccent' : 'accentText'}
              />
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook(({colors, tints}) => ({
  option: {
    flexGrow: 1,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: tints.accent,
  },
  selected: {backgroundColor: colors.accent},
}));
