import { ROSTER_FIELDS } from '@madang/domain/roster/schemas';
import { NativeSelect, SimpleGrid } from '@mantine/core';
import zip from 'lodash/zip.js';
import { useTranslation } from 'react-i18next';

import { listMissingFields } from '../../roster/columns.js';

/** `onChange(field, columnIndex)` receives null when the field is not to be imported. */
const ColumnMapping = ({ table: { header, records, mapping }, onChange }) => {
    const { t } = useTranslation();
    const missingFields = listMissingFields(mapping);
    const options = [
        { value: '', label: t('import.noColumn') },
        ...zip(header.cells, records[0].cells).map(([title, firstValue = ''], index) => ({
            value: String(index),
            label: `${index + 1}. ${title || firstValue}`,
        })),
    ];

    return (
        <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm">
            {ROSTER_FIELDS.map((field) => (
                <NativeSelect
                    key={field}
                    label={t(`rosterFields.${field}`)}
                    data={options}
                    value={mapping[field] ?? ''}
                    error={missingFields.includes(field) && t('errors.missingColumn')}
                    onChange={({ target: { value } }) =>
                        onChange(field, value === '' ? null : Number(value))
                    }
                />
            ))}
        </SimpleGrid>
    );
};

export default ColumnMapping;
