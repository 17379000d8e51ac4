import Chip from './Chip';
import ChipScroller from './ChipScroller';

/** Selects one of `options`, each `{ value, label }`. */
const FilterChips = ({ options, value, onChange }) => (
    <ChipScroller>
        {options.map((option) => (
            <Chip
                key={String(option.value)}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
            />
        ))}
    </ChipScroller>
);

export default FilterChips;
