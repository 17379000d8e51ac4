import { matchesSearchText } from '@madang/domain/names';
import { useState } from 'react';

import { useText } from '../../src/hooks/useText';
import Button from '../controls/Button';
import SearchField from '../controls/SearchField';
import NoMatches from '../feedback/NoMatches';
import CardList from '../lists/CardList';
import ChoiceRow from '../lists/ChoiceRow';
import RowGroup from '../lists/RowGroup';
import Sheet from './Sheet';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

const SearchableOptions = ({ options, renderOption }) => {
    const { t } = useText();
    const [searchText, setSearchText] = useState('');
    const matches = options.filter(({ label, description = '' }) =>
        matchesSearchText(label + description, searchText),
    );
    return (
        <CardList
            header={
                <SearchField
                    label={t('common.search')}
                    value={searchText}
                    onChange={setSearchText}
                />
            }
            items={matches.map((option) => ({ ...option, id: String(option.value) }))}
            renderRow={renderOption}
            emptyState={<NoMatches onClear={() => setSearchText('')} />}
        />
    );
};

/**
 * Selects among `options`, each `{ value, label, description, leading, badge, isDisabled }`. When
 * `value` is an array, `onSelect` toggles an option and the sheet stays open.
 */
const OptionSheet = ({ options, value, emptyMessage, onSelect, onClose, ...sheetProps }) => {
    const { t } = useText();
    const isMultiple = Array.isArray(value);

    const selectOption = (option) => {
        if (!isMultiple) {
            onClose();
        }
        onSelect(option.value);
    };

    const renderOption = (option) => (
        <ChoiceRow
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            badge={option.badge}
            isSelected={[value].flat().includes(option.value)}
            isDisabled={option.isDisabled}
            onPress={() => selectOption(option)}
        />
    );

    const isLong = options.length > MAX_UNSEARCHED_OPTION_COUNT;
    return (
        <Sheet
            message={options.length === 0 && emptyMessage}
            list={
                isLong ? (
                    <SearchableOptions options={options} renderOption={renderOption} />
                ) : undefined
            }
            footer={isMultiple && <Button label={t('common.done')} onPress={onClose} />}
            onClose={onClose}
            {...sheetProps}
        >
            {!isLong && options.length > 0 && <RowGroup>{options.map(renderOption)}</RowGroup>}
        </Sheet>
    );
};

export default OptionSheet;
