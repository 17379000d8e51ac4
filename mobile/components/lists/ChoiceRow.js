import Icon from '../display/Icon';
import ListRow from './ListRow';

const ICONS = {
    checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
    radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
};

/** `role` is `checkbox` or `radio`. `badge` is shown before the indicator. */
const ChoiceRow = ({ role = 'checkbox', isSelected, isDisabled, badge, ...rowProps }) => {
    const idleColor = isDisabled ? 'outlineVariant' : 'outline';
    return (
        <ListRow
            role={role}
            aria-checked={isSelected}
            disabled={isDisabled}
            titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
            trailing={
                <>
                    {badge}
                    <Icon
                        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
                        color={isSelected ? 'primary' : idleColor}
                    />
                </>
            }
            {...rowProps}
        />
    );
};

export default ChoiceRow;
