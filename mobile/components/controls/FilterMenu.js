import { useState } from 'react';

import { useText } from '../../src/hooks/useText';
import OptionSheet from '../sheets/OptionSheet';
import Chip from './Chip';

/** A chip that filters by one of `options`. A null `value` means no filter. */
const FilterMenu = ({ label, allLabel, options, value, onChange }) => {
    const { t } = useText();
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    return (
        <>
            <Chip
                hasMenu
                label={selectedOption?.label ?? label}
                isSelected={value !== null}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={label}
                    options={[{ value: null, label: allLabel ?? t('common.all') }, ...options]}
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default FilterMenu;
