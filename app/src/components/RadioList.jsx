import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Icon} from './Icon.jsx';
import {ListGroup, ListRow} from './ListRow.jsx';

export function SelectionIcon({isSelected}) {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'accent' : 'controlBorder'}
      size={24}
    />
  );
}

/** Single choice among `options`, each `{value, title, subtitle, icon}`. */
export function RadioList({label, options, value: selectedValue, onChange}) {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map(({value, ...rowProps}) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            color={isSelected ? 'accent' : 'text'}
            trailing={<SelectionIcon isSelected={isSelected} />}
            onPress={() => onChange(value)}
            {...rowProps}
          />
        );
      })}
    </ListGroup>
  );
}
